import { compact } from 'es-toolkit/array/compact';
import { pick } from 'es-toolkit/object/pick';

import type { DateRange, IsoDate } from '@/domain/entities/primitives';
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

/** The EIC codes of the current and all earlier market tariffs. */
export function listUsedPriceZones(history: TariffHistory): string[] {
  return compact(
    [history, ...history.earlierTariffs].map(tariff => tariff.priceZone),
  );
}

/** Splits `dateRange` at each tariff change. */
export function listTariffPeriods(
  history: TariffHistory,
  { from, to }: DateRange,
): { dateRange: DateRange; tariff: Tariff }[] {
  const lastDates = history.earlierTariffs
    .map(({ lastDate }) => lastDate)
    .filter(lastDate => lastDate >= from && lastDate < to);
  const firstDates = [from, ...lastDates.map(date => addDays(date, 1))];

  return firstDates.map((firstDate, index) => ({
    dateRange: { from: firstDate, to: lastDates[index] ?? to },
    tariff: getTariffOnDate(history, firstDate),
  }));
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

/** The last dates that leave `earlierTariffs[index]` and its successor a day each. */
export function getLastDateBounds(
  { earlierTariffs }: TariffHistory,
  index: number,
  lifetime: DateRange,
): DateRange {
  const previous = earlierTariffs[index - 1];
  const next = earlierTariffs[index + 1];
  return {
    from: previous ? addDays(previous.lastDate, 1) : lifetime.from,
    to: addDays(next?.lastDate ?? lifetime.to, -1),
  };
}
