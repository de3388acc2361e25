import { getDefaultRegion } from './getDefaultRegion';

it.each([
  ['Europe/Berlin', 'europe'],
  ['Atlantic/Canary', 'europe'],
  ['Atlantic/Reykjavik', 'europe'],
  ['Australia/Perth', 'australia'],
  ['Asia/Shanghai', 'china'],
  ['Asia/Urumqi', 'china'],
  ['Asia/Kolkata', 'india'],
  ['Asia/Calcutta', 'india'],
  ['America/Sao_Paulo', 'international'],
  ['Etc/GMT+3', 'international'],
])('maps %s to the region "%s"', (timeZone, expectedRegion) => {
  expect(getDefaultRegion(timeZone)).toBe(expectedRegion);
});
