import { buildEnergyTotals } from '@test/builders';
import { UNMETERED } from '@test/timeSeries';

import {
  calculateSelfConsumptionPct,
  calculateSelfSufficiencyPct,
  calculateSelfSuppliedKwh,
} from './ratios';

const UNMETERED_TOTALS = buildEnergyTotals(UNMETERED);

describe('calculateSelfSuppliedKwh', () => {
  it('excludes the energy that is still in a battery', () => {
    expect(calculateSelfSuppliedKwh(buildEnergyTotals({ exportKwh: 1 }))).toBe(
      12,
    );
  });

  it('uses production minus export when import is not measured', () => {
    expect(
      calculateSelfSuppliedKwh(
        buildEnergyTotals({ importKwh: null, exportKwh: 1 }),
      ),
    ).toBe(19);
  });

  it('is negative when import exceeds consumption', () => {
    expect(calculateSelfSuppliedKwh(buildEnergyTotals({ importKwh: 17 }))).toBe(
      -2,
    );
  });
});

describe('calculateSelfConsumptionPct', () => {
  it.each([
    ['60 when 8 of 20 kWh are exported', buildEnergyTotals(), 60],
    [
      '0 when export exceeds production',
      buildEnergyTotals({ exportKwh: 21 }),
      0,
    ],
    ['null without production', buildEnergyTotals({ productionKwh: 0 }), null],
    ['null without a meter', UNMETERED_TOTALS, null],
  ])('returns %s', (_title, totals, expected) => {
    expect(calculateSelfConsumptionPct(totals)).toBe(expected);
  });
});

describe('calculateSelfSufficiencyPct', () => {
  it.each([
    ['80 for 15 kWh consumption and 3 kWh import', buildEnergyTotals(), 80],
    [
      '0 when import exceeds consumption',
      buildEnergyTotals({ importKwh: 17 }),
      0,
    ],
    [
      '100 when self-consumption exceeds consumption',
      buildEnergyTotals({ importKwh: null, exportKwh: 1 }),
      100,
    ],
    [
      'null without consumption',
      buildEnergyTotals({ consumptionKwh: 0 }),
      null,
    ],
    ['null without a meter', UNMETERED_TOTALS, null],
  ])('returns %s', (_title, totals, expected) => {
    expect(calculateSelfSufficiencyPct(totals)).toBe(expected);
  });
});
