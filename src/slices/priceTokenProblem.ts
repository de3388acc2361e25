import type { RootState } from './rootReducer';
import { selectHasPriceToken } from './syncActivity';
import { selectSyncFailure } from './syncFailures';

export function selectPriceTokenProblem(
  state: RootState,
  siteId: string,
): 'noToken' | 'refusedToken' | null {
  if (selectHasPriceToken(state) === false) return 'noToken';
  const failure = selectSyncFailure(state, siteId, 'prices');
  return failure?.kind === 'auth' ? 'refusedToken' : null;
}
