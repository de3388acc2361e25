import type { DatabaseReader } from '@/database/createDatabase';
import { readDayPrices } from '@/database/dayPrices';
import { assessCompleteness } from '@/domain/energy/completeness';
import { calculateDayMoney } from '@/domain/energy/money';
import type {
  DailyEnergy,
  DailyTotal,
  Reading,
} from '@/domain/entities/energy';
import type { Site } from '@/domain/entities/site';

/** Adds completeness and money to a day's energy. */
export function deriveDailyTotal(
  reader: DatabaseReader,
  site: Site,
  energy: DailyEnergy,
  readings: Reading[] = reader.readReadings(site.id, energy.date),
): DailyTotal {
  const prices = readDayPrices(reader, site, energy.date);
  return {
    ...energy,
    ...assessCompleteness(energy, readings, site),
    ...calculateDayMoney(site, { energy, readings, prices }),
  };
}

/** Updates only the money, which at a fixed price needs no readings. */
export function repriceDailyTotal(
  reader: DatabaseReader,
  site: Site,
  total: DailyTotal,
): DailyTotal {
  const prices = readDayPrices(reader, site, total.date);
  const readings =
    prices.length > 0 ? reader.readReadings(site.id, total.date) : [];
  return {
    ...total,
    ...calculateDayMoney(site, { energy: total, readings, prices }),
  };
}
