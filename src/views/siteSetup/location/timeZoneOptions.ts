import { getAllTimezones } from 'countries-and-timezones';

import type { ChoiceOption } from '@/components/dialogs/ChoiceDialog';

const CITY_ZONE_PATTERN =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

export function listTimeZoneOptions(): ChoiceOption[] {
  // The package marks every link as deprecated, including Europe/Amsterdam.
  return Object.keys(getAllTimezones({ deprecated: true }))
    .filter(timeZone => CITY_ZONE_PATTERN.test(timeZone))
    .map(timeZone => ({
      value: timeZone,
      label: timeZone.replaceAll('_', ' '),
    }));
}
