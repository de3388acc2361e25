/** A bidding zone of the European day-ahead electricity market. */
export interface PriceZone {
  /** The value of `Tariff.priceZone`. */
  eicCode: string;
  /** The short name that markets and suppliers use, such as DE-LU. */
  marketCode: string;
  /** ISO 3166-1 alpha-2. GB stands for Northern Ireland only. */
  countryCodes: readonly string[];
  /** In a country with several zones, the most populous one is the default. */
  defaultTimeZones: readonly string[];
  /** The currency in which ENTSO-E publishes the prices. */
  currency: string;
}

function defineZone(
  eicCode: string,
  marketCode: string,
  countryCodes: string[],
  defaultTimeZones: string[],
  currency = 'EUR',
): PriceZone {
  return { eicCode, marketCode, countryCodes, defaultTimeZones, currency };
}

/** The zones of ENTSO-E's area list that have day-ahead prices. */
export const PRICE_ZONES: readonly PriceZone[] = [
  defineZone('10YAL-KESH-----5', 'AL', ['AL'], ['Europe/Tirane']),
  defineZone('10YAT-APG------L', 'AT', ['AT'], ['Europe/Vienna']),
  defineZone('10YBE----------2', 'BE', ['BE'], ['Europe/Brussels']),
  defineZone('10YCA-BULGARIA-R', 'BG', ['BG'], ['Europe/Sofia']),
  defineZone('10YCH-SWISSGRIDZ', 'CH', ['CH'], ['Europe/Zurich']),
  defineZone('10YCZ-CEPS-----N', 'CZ', ['CZ'], ['Europe/Prague']),
  defineZone(
    '10Y1001A1001A82H',
    'DE-LU',
    ['DE', 'LU'],
    ['Europe/Berlin', 'Europe/Luxembourg', 'Europe/Busingen'],
  ),
  defineZone('10YDK-1--------W', 'DK1', ['DK'], ['Europe/Copenhagen']),
  defineZone('10YDK-2--------M', 'DK2', ['DK'], []),
  defineZone('10Y1001A1001A39I', 'EE', ['EE'], ['Europe/Tallinn']),
  defineZone('10YES-REE------0', 'ES', ['ES'], ['Europe/Madrid']),
  defineZone(
    '10YFI-1--------U',
    'FI',
    ['FI'],
    ['Europe/Helsinki', 'Europe/Mariehamn'],
  ),
  defineZone('10YFR-RTE------C', 'FR', ['FR'], ['Europe/Paris']),
  defineZone('10YGR-HTSO-----Y', 'GR', ['GR'], ['Europe/Athens']),
  defineZone('10YHR-HEP------M', 'HR', ['HR'], ['Europe/Zagreb']),
  defineZone('10YHU-MAVIR----U', 'HU', ['HU'], ['Europe/Budapest']),
  defineZone('10Y1001A1001A59C', 'IE(SEM)', ['IE', 'GB'], ['Europe/Dublin']),
  defineZone('10Y1001A1001A73I', 'IT-North', ['IT'], ['Europe/Rome']),
  defineZone('10Y1001A1001A70O', 'IT-Centre-North', ['IT'], []),
  defineZone('10Y1001A1001A71M', 'IT-Centre-South', ['IT'], []),
  defineZone('10Y1001A1001A788', 'IT-South', ['IT'], []),
  defineZone('10Y1001C--00096J', 'IT-Calabria', ['IT'], []),
  defineZone('10Y1001A1001A75E', 'IT-Sicily', ['IT'], []),
  defineZone('10Y1001A1001A74G', 'IT-Sardinia', ['IT'], []),
  defineZone('10YLT-1001A0008Q', 'LT', ['LT'], ['Europe/Vilnius']),
  defineZone('10YLV-1001A00074', 'LV', ['LV'], ['Europe/Riga']),
  defineZone('10YCS-CG-TSO---S', 'ME', ['ME'], ['Europe/Podgorica']),
  defineZone('10YMK-MEPSO----8', 'MK', ['MK'], ['Europe/Skopje']),
  defineZone('10YNL----------L', 'NL', ['NL'], ['Europe/Amsterdam']),
  defineZone('10YNO-1--------2', 'NO1', ['NO'], ['Europe/Oslo']),
  defineZone('10YNO-2--------T', 'NO2', ['NO'], []),
  defineZone('10YNO-3--------J', 'NO3', ['NO'], []),
  defineZone('10YNO-4--------9', 'NO4', ['NO'], []),
  defineZone('10Y1001A1001A48H', 'NO5', ['NO'], []),
  defineZone('10YPL-AREA-----S', 'PL', ['PL'], ['Europe/Warsaw']),
  defineZone('10YPT-REN------W', 'PT', ['PT'], ['Europe/Lisbon']),
  defineZone('10YRO-TEL------P', 'RO', ['RO'], ['Europe/Bucharest']),
  defineZone('10YCS-SERBIATSOV', 'RS', ['RS'], ['Europe/Belgrade']),
  defineZone('10Y1001A1001A44P', 'SE1', ['SE'], []),
  defineZone('10Y1001A1001A45N', 'SE2', ['SE'], []),
  defineZone('10Y1001A1001A46L', 'SE3', ['SE'], ['Europe/Stockholm']),
  defineZone('10Y1001A1001A47J', 'SE4', ['SE'], []),
  defineZone('10YSI-ELES-----O', 'SI', ['SI'], ['Europe/Ljubljana']),
  defineZone('10YSK-SEPS-----K', 'SK', ['SK'], ['Europe/Bratislava']),
  defineZone(
    '10Y1001C--000182',
    'UA-IPS',
    ['UA'],
    ['Europe/Kyiv', 'Europe/Kiev'],
    'UAH',
  ),
  defineZone('10Y1001C--00100H', 'XK', ['XK'], []),
];

export function findPriceZone(eicCode: string): PriceZone | undefined {
  return PRICE_ZONES.find(zone => zone.eicCode === eicCode);
}

export function findDefaultPriceZone(timeZone: string): PriceZone | undefined {
  return PRICE_ZONES.find(zone => zone.defaultTimeZones.includes(timeZone));
}
