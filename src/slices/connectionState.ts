import { selectSiteLink } from './links';
import type { RootState } from './rootReducer';
import { selectIsOnline } from './runtime';
import type { SyncFailure } from './syncFailures';
import { selectSyncFailure } from './syncFailures';

export type ConnectionState =
  'ok' | 'unlinked' | 'no_network' | 'no_credentials' | SyncFailure['kind'];

/** Of several problems, returns the one that must be solved first. */
export function selectConnectionState(
  state: RootState,
  siteId: string,
): ConnectionState {
  const link = selectSiteLink(state, siteId);
  if (link === null) return 'unlinked';
  if (!selectIsOnline(state)) return 'no_network';
  if (link.status === 'untested') return 'no_credentials';
  if (link.status === 'auth_failed') return 'auth';

  const failure = selectSyncFailure(state, siteId, 'live');
  if (failure) return failure.kind;
  return link.status === 'offline' ? 'unreachable' : 'ok';
}
