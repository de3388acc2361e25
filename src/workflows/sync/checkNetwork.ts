import { logError } from '@/log';
import { selectIsOnline, setIsOnline } from '@/slices/runtime';
import type { AppThunk } from '@/store';

/** Updates `runtime.isOnline`, which misses changes while the app is suspended, and resolves with it. */
export function checkNetwork(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { network }) => {
    try {
      dispatch(setIsOnline(await network.fetchIsOnline()));
    } catch (error) {
      logError('Reading the network status failed', error);
    }
    return selectIsOnline(getState());
  };
}
