import type { IsoDate } from '@/domain/entities/primitives';
import type { Site, Tariff } from '@/domain/entities/site';
import { tariffSchema } from '@/domain/entities/site';
import type { TariffHistory } from '@/domain/tariff/tariffHistory';
import { applyTariffChange } from '@/domain/tariff/tariffHistory';
import { getEarlierDate } from '@/domain/time/isoDate';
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

interface LastDateChange {
  siteId: string;
  /** Into the site's `earlierTariffs`. */
  index: number;
  /** Within `getLastDateBounds`. */
  lastDate: IsoDate;
}

/**
 * Resolves after the repricing of the stored days from `fromDate`. The prices of
 * a new zone load afterwards. Rejects when `changes` cannot be stored.
 */
function storeTariffHistory(
  site: Site,
  changes: Partial<TariffHistory>,
  fromDate: IsoDate | null,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const siteId = site.id;
    dispatch(
      requestRecalculation({ siteId, fromDate, hasLocationChanged: false }),
    );
    dispatch(resetPriceProgress(siteId));
    await dispatch(storeSiteChanges(site, changes));

    await dispatch(recalculateTotals(siteId));
    void dispatch(syncAllPrices(siteId));
  };
}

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
    await dispatch(storeTariffHistory(site, changes, fromDate));
  };
}

/** Moves the boundary between an earlier tariff and its successor. */
export function changeTariffLastDate({
  siteId,
  index,
  lastDate,
}: LastDateChange): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const site = selectSite(getState(), siteId);
    const tariff = site?.earlierTariffs[index];
    if (!site || !tariff) return;

    const earlierTariffs = site.earlierTariffs.map(earlier =>
      earlier === tariff ? { ...tariff, lastDate } : earlier,
    );
    const fromDate = getEarlierDate(lastDate, tariff.lastDate);
    await dispatch(storeTariffHistory(site, { earlierTariffs }, fromDate));
  };
}
