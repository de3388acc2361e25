import { calculateReferenceField, rateField } from './referenceField';

it.each([
  ['Berlin', { lat: 52.52, lon: 13.4 }, 5.2],
  ['Sydney', { lat: -33.87, lon: 151.21 }, 12.8],
  ['Cape Town', { lat: -33.92, lon: 18.42 }, -26.9],
])('gives the 2027 declination of %s', (_, coordinates, expectedDeg) => {
  const field = calculateReferenceField(coordinates, Date.UTC(2027, 0, 1));

  expect(Math.abs(field.declinationDeg - expectedDeg)).toBeLessThan(0.1);
});

it.each([
  [45, 63, 'good'],
  [39.7, 55.3, 'fair'],
  [34, 61, 'poor'],
  [47.1, 70, 'poor'],
])(
  'rates %d µT at dip %d° as %s against 47.1 µT at 61°',
  (fieldNormUt, fieldDipDeg, expected) => {
    expect(
      rateField(
        { fieldNormUt, fieldDipDeg },
        { fieldNormUt: 47.1, fieldDipDeg: 61 },
      ),
    ).toBe(expected);
  },
);
