import type { Settings } from '@/domain/entities/settings';

import { createDateFormatters } from './dateFormatters';
import { createEnergyFormatters } from './energyFormatters';
import { createNumberFormatters } from './numberFormatters';

interface FormatterOptions {
  locale: string;
  uses24HourClock: boolean | null;
  units: Settings['units'];
}

/** The result caches its Intl objects, so keep it while the options are equal. */
export function createFormatters({
  locale,
  uses24HourClock,
  units,
}: FormatterOptions) {
  const numberFormatters = createNumberFormatters(locale);
  return {
    locale,
    ...numberFormatters,
    ...createEnergyFormatters(units, numberFormatters.formatNumber),
    ...createDateFormatters(locale, uses24HourClock),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
