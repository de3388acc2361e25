import type { IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import type { ImportPrice } from '@/domain/tariff/importPrices';
import { createPriceSeries } from '@/domain/tariff/importPrices';
import { getTariffOnDate } from '@/domain/tariff/tariffHistory';
import { getDaySpan } from '@/domain/time/localTime';

import type { DatabaseReader } from './createDatabase';

/** The import prices of a site-local date, without gaps. Empty for a fixed price. */
export function readDayPrices(
  reader: DatabaseReader,
  site: Site,
  date: IsoDate,
): ImportPrice[] {
  const tariff = getTariffOnDate(site, date);
  if (tariff.priceZone === null) return [];

  const span = getDaySpan(date, site.timeZone);
  return createPriceSeries(
    reader.readPrices(tariff.priceZone, span),
    tariff,
    span,
  );
}
