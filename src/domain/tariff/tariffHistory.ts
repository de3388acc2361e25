import { pick } from 'es-toolkit';

import type { IsoDate } from '@/domain/entities/primitives';
import type { Site, Tariff } from '@/domain/entities/site';
import { tariffSchema } from '@/domain/entities/site';
import { addDays } from '@/domain/time/isoDate';

const TARIFF_FIELDS = tariffSchema.keyof().options;

export type TariffHistory = Tariff & Pick<Site, 'earlierTariffs'>;

export function getTariffOnDate(history: TariffHistory, date: IsoDate): Tariff {
  const earlierTariff = history.earlierTariffs.find(
    ({ lastDate }) => date <= lastDate,
  );
  return pick<Tariff, keyof Tariff>(earlierTariff ?? history, TARIFF_FIELDS);
}

/**
 * Applies `tariff` to `fromDate` and every later date, or to all dates when
 * `fromDate` is null. Earlier dates keep their tariffs.
 */
export function applyTariffChange(
  history: TariffHistory,
  tariff: Tariff,
  fromDate: IsoDate | null,
): TariffHistory {
  if (fromDate === null) return { ...tariff, earlierTariffs: [] };

  const lastDate = addDays(fromDate, -1);
  return {
    ...tariff,
    earlierTariffs: [
      ...history.earlierTariffs.filter(earlier => earlier.lastDate < lastDate),
      { ...getTariffOnDate(history, lastDate), lastDate },
    ],
  };
}
