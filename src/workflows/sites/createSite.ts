import type { Site } from '@/domain/entities/site';
import { siteSchema } from '@/domain/entities/site';
import { toIsoDateTime } from '@/domain/time/isoDate';
import {
  addSite,
  removeSite,
  selectActiveSite,
  setActiveSite,
} from '@/slices/sites';
import type { AppThunk } from '@/store';
import { syncAllPrices } from '@/workflows/prices/syncPrices';
import { flushState } from '@/workflows/storage/flushState';

export type NewSite = Omit<Site, 'id' | 'createdAt' | 'earlierTariffs'>;

/** Makes the site the active one. Rejects, and adds nothing, when it cannot be stored. */
export function createSite(values: NewSite): AppThunk<Promise<Site>> {
  return async (dispatch, getState, { clock, random }) => {
    const site = siteSchema.parse({
      ...values,
      id: random.createId(),
      createdAt: toIsoDateTime(clock.getNowMs()),
      earlierTariffs: [],
    });

    const previousSite = selectActiveSite(getState());
    dispatch(addSite(site));
    try {
      await dispatch(flushState());
    } catch (error) {
      dispatch(removeSite(site.id));
      if (previousSite) dispatch(setActiveSite(previousSite.id));
      throw error;
    }

    void dispatch(syncAllPrices(site.id));
    return site;
  };
}
