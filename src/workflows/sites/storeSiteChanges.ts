import type { Site } from '@/domain/entities/site';
import { updateSite } from '@/slices/sites';
import type { AppThunk } from '@/store';
import { flushState } from '@/workflows/storage/flushState';

/** Rolls the state back to `site` and rejects when `changes` cannot be stored. */
export function storeSiteChanges(
  site: Site,
  changes: Partial<Omit<Site, 'id'>>,
): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(updateSite({ siteId: site.id, changes }));
    try {
      await dispatch(flushState());
    } catch (error) {
      dispatch(updateSite({ siteId: site.id, changes: site }));
      throw error;
    }
  };
}
