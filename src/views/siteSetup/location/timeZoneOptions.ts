import type { Timezone } from 'countries-and-timezones';
import { getAllTimezones, getTimezone } from 'countries-and-timezones';
import { IANAZone } from 'luxon';

import type { ChoiceOption } from '@/components/dialogs/ChoiceDialog';

const CITY_ZONE_PATTERN =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

/** Replaced since 2020, so an older device supports only these names. */
const RECENT_ALIASES = ['America/Godthab', 'Europe/Kiev', 'Pacific/Enderbury'];

/** The other aliases of a foreign zone, such as Europe/Oslo, are current names. */
const OBSOLETE_FOREIGN_ALIASES = [
  'Africa/Asmera',
  'Africa/Timbuktu',
  'America/Coral_Harbour',
  'America/Virgin',
  'Antarctica/South_Pole',
  'Atlantic/Jan_Mayen',
  'Pacific/Johnston',
  'Pacific/Ponape',
  'Pacific/Truk',
  'Pacific/Yap',
];

function isObsoleteAlias({ name, aliasOf, countries }: Timezone): boolean {
  if (aliasOf === null) return false;
  if (RECENT_ALIASES.includes(name)) return IANAZone.isValidZone(aliasOf);
  const isSameCountry = countries[0] === getTimezone(aliasOf)?.countries[0];
  return isSameCountry || OBSOLETE_FOREIGN_ALIASES.includes(name);
}

/** Lists the current city zones, and `selectedName` even if it is obsolete. */
export function listTimeZoneOptions(selectedName: string): ChoiceOption[] {
  // The package marks every alias as deprecated, including Europe/Oslo.
  return Object.values(getAllTimezones({ deprecated: true }))
    .filter(
      zone =>
        zone.name === selectedName ||
        (CITY_ZONE_PATTERN.test(zone.name) && !isObsoleteAlias(zone)),
    )
    .map(({ name }) => ({ value: name, label: name.replaceAll('_', ' ') }));
}
