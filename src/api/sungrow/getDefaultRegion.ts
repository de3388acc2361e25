import { getTimezone } from 'countries-and-timezones';

import type { SungrowCredentials } from './credentials';

type Region = SungrowCredentials['region'];

/** The European entries are the countries with a time zone outside `Europe/`. */
const REGION_BY_COUNTRY: Record<string, Region> = {
  AU: 'australia',
  CN: 'china',
  IN: 'india',
  CY: 'europe',
  ES: 'europe',
  FO: 'europe',
  IS: 'europe',
  PT: 'europe',
};

/** The region that most likely hosts a plant in `timeZone`. */
export function getDefaultRegion(timeZone: string): Region {
  if (timeZone.startsWith('Europe/')) return 'europe';
  const countryCode = getTimezone(timeZone)?.countries[0] ?? '';
  return REGION_BY_COUNTRY[countryCode] ?? 'international';
}
