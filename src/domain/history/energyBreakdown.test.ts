import { NO_ENERGY } from '@/domain/energy/energyTotals';
import { buildEnergyTotals } from '@test/builders';

import { calculateEnergyBreakdown } from './energyBreakdown';

it('splits metered production into self-supply and export', () => {
  expect(calculateEnergyBreakdown([buildEnergyTotals()])).toMatchObject({
    selfSuppliedKwh: 12,
    exportKwh: 8,
    unmeteredKwh: 0,
  });
});

it('keeps the production of an unmetered day out of self-supply', () => {
  const days = [buildEnergyTotals(), { ...NO_ENERGY, productionKwh: 30 }];

  expect(calculateEnergyBreakdown(days)).toMatchObject({
    selfSuppliedKwh: 12,
    unmeteredKwh: 30,
  });
});

it('returns no self-supply while a battery charges from the grid', () => {
  const energy = buildEnergyTotals({ consumptionKwh: 1, importKwh: 4 });

  expect(calculateEnergyBreakdown([energy]).selfSuppliedKwh).toBe(0);
});
