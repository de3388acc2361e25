import { buildLiveReading } from '@test/builders';

import { listPowerFlows } from './powerFlows';

function getHomePowerW(values) {
  return listPowerFlows(buildLiveReading(values))[0].powerW;
}

it.each([
  [650, { powerW: 8063, gridPowerW: -7406, loadPowerW: 657 }],
  [116_000, { powerW: 822_600, gridPowerW: -707_300, loadPowerW: 115_300 }],
  [650, { powerW: 0, batteryPowerW: -324, gridPowerW: 333, loadPowerW: 657 }],
])('rounds the load to %d W so that %j balances', (expectedW, values) => {
  expect(getHomePowerW(values)).toBe(expectedW);
});

it('keeps a load whose imbalance exceeds the rounding error', () => {
  expect(
    getHomePowerW({ powerW: 8000, gridPowerW: -7200, loadPowerW: 657 }),
  ).toBe(657);
});
