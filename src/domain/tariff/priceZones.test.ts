import { sum, uniq } from 'es-toolkit';

import { findDefaultPriceZone, findPriceZone, PRICE_ZONES } from './priceZones';

const EIC_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-';

/** The weighted sum of a valid EIC code, check character included, is divisible by 37. */
function hasValidChecksum(eicCode: string) {
  const terms = [...eicCode].map(
    (character, index) => EIC_ALPHABET.indexOf(character) * (16 - index),
  );
  return eicCode.length === 16 && sum(terms) % 37 === 0;
}

it('has a valid check character in every EIC code', () => {
  expect(PRICE_ZONES.filter(zone => !hasValidChecksum(zone.eicCode))).toEqual(
    [],
  );
});

it('has at most one default zone per time zone', () => {
  const timeZones = PRICE_ZONES.flatMap(zone => zone.defaultTimeZones);

  expect(timeZones).toEqual(uniq(timeZones));
});

it.each([
  ['Europe/Luxembourg', 'DE-LU'],
  ['Europe/Stockholm', 'SE3'],
  ['Europe/London', undefined],
])('maps %s to the default zone %s', (timeZone, expectedCode) => {
  expect(findDefaultPriceZone(timeZone)?.marketCode).toBe(expectedCode);
});

it('finds a zone by its EIC code', () => {
  expect(findPriceZone('10Y1001C--000182')).toMatchObject({
    countryCodes: ['UA'],
    currency: 'UAH',
  });
});
