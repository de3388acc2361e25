import type { Tariff } from '@/domain/entities/site';
import { siteSchema } from '@/domain/entities/site';
import { resetPriceThreshold } from '@/slices/alertRules';
import { requestRecalculation } from '@/slices/recalculations';
import { selectSite } from '@/slices/sites';
import { resetPriceProgress } from '@/slices/syncProgress';
import type { AppThunk } from '@/store';
import { syncSite } from '@/workflows/sync/syncSite';
import { recalculateTotals } from '@/workflows/totals/recalculateTotals';

import type { NewSite } from './createSite';
import { storeSiteChanges } from './storeSiteChanges';

/** Tariff fields change through `changeTariff`. */
type SiteChanges = Partial<Omit<NewSite, keyof Tariff>>;

/** Resolves after the stored days reflect the changes. Rejects when the site cannot be stored. */
export function editSite(
  siteId: string,
  changes: SiteChanges,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousSite = selectSite(getState(), siteId);
    if (!previousSite) return;

    const site = siteSchema.parse({ ...previousSite, ...changes });
    const hasChanged = (field: keyof SiteChanges) =>
      site[field] !== previousSite[field];
    const hasLocationChanged =
      hasChanged('lat') || hasChanged('lon') || hasChanged('timeZone');

    if (hasLocationChanged || hasChanged('assumedSelfConsumptionPct')) {
      dispatch(
        requestRecalculation({ siteId, fromDate: null, hasLocationChanged }),
      );
    }
    if (hasChanged('timeZone')) dispatch(resetPriceProgress(siteId));
    await dispatch(storeSiteChanges(previousSite, site));
    if (hasChanged('currency')) dispatch(resetPriceThreshold(siteId));

    await dispatch(recalculateTotals(siteId));
    if (hasChanged('installDate') || hasChanged('timeZone'))
      void dispatch(syncSite(siteId));
  };
}
