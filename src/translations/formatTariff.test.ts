import { PRICE_ZONES } from '@/domain/tariff/priceZones';

import { formatPriceZone } from './formatTariff';
import { i18n } from './i18n';

it.each([
  ['AT', 'Austria'],
  ['DE-LU', 'Germany, Luxembourg'],
  ['SE3', 'Sweden (SE3)'],
])('formats the zone %s as "%s"', (marketCode, expectedName) => {
  const zone = PRICE_ZONES.find(
    candidate => candidate.marketCode === marketCode,
  );

  expect(formatPriceZone(zone, i18n.t)).toBe(expectedName);
});

it('gives each zone a unique name', () => {
  const names = PRICE_ZONES.map(zone => formatPriceZone(zone, i18n.t));

  expect(new Set(names).size).toBe(PRICE_ZONES.length);
});
