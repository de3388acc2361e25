import { selectSiteLink } from '@/slices/links';
import { removeSite } from '@/slices/sites';
import type { AppThunk } from '@/store';
import { updateNotifications } from '@/workflows/alerts/updateNotifications';
import { deleteLinkSecrets } from '@/workflows/links/linkSecrets';
import { flushState } from '@/workflows/storage/flushState';

/**
 * The site is removed last, so an interrupted deletion can be repeated and
 * leaves no unreachable data. Prices stay, because sites share them.
 */
export function deleteSite(siteId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { credentialStore, database, storage }) => {
    const link = selectSiteLink(getState(), siteId);
    if (link) await deleteLinkSecrets(credentialStore, link);

    database.deleteReadings(siteId);
    database.deleteTotals(siteId);
    dispatch(removeSite(siteId));
    await dispatch(updateNotifications());
    await dispatch(flushState());
    storage.compactStorage();
  };
}
