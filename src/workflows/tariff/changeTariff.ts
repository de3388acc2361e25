import type { IsoDate } from '@/domain/entities/primitives';
import type { Tariff } from '@/domain/entities/site';
import { tariffSchema } from '@/domain/entities/site';
import { applyTariffChange } from '@/domain/tariff/tariffHistory';
import { requestRecalculation } from '@/slices/recalculations';
import { selectSite } from '@/slices/sites';
import { resetPriceProgress } from '@/slices/syncProgress';
import type { AppThunk } from '@/store';
import { syncAllPrices } from '@/workflows/prices/syncPrices';
import { storeSiteChanges } from '@/workflows/sites/storeSiteChanges';
import { recalculateTotals } from '@/workflows/totals/recalculateTotals';

interface TariffChange {
  siteId: string;
  tariff: Tariff;
  /** Null applies the tariff to all history. */
  fromDate: IsoDate | null;
}

/**
 * Resolves after the repricing of the stored days. The prices of a new zone
 * load afterwards. Rejects when the tariff cannot be stored.
 */
export function changeTariff({
  siteId,
  tariff,
  fromDate,
}: TariffChange): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const site = selectSite(getState(), siteId);
    if (!site) return;

    const changes = applyTariffChange(
      site,
      tariffSchema.parse(tariff),
      fromDate,
    );
    dispatch(
      requestRecalculation({ siteId, fromDate, hasLocationChanged: false }),
    );
    dispatch(resetPriceProgress(siteId));
    await dispatch(storeSiteChanges(site, changes));

    await dispatch(recalculateTotals(siteId));
    void dispatch(syncAllPrices(siteId));
  };
}
