import { removeSiteLink, selectSiteLink } from '@/slices/links';
import { updateSyncProgress } from '@/slices/syncProgress';
import type { AppThunk } from '@/store';
import { flushState } from '@/workflows/storage/flushState';

import { deleteLinkSecrets } from './linkSecrets';
import { getPlantKey } from './storedPlant';

/** Deletes the link, its secrets and its live reading. The history stays. */
export function unlinkSite(siteId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { credentialStore }) => {
    const link = selectSiteLink(getState(), siteId);
    if (!link) return;

    await deleteLinkSecrets(credentialStore, link);
    dispatch(
      updateSyncProgress({ siteId, changes: { plantKey: getPlantKey(link) } }),
    );
    dispatch(removeSiteLink(siteId));
    await dispatch(flushState());
  };
}
