import { buildLiveReading } from '@test/builders';

import { clearUnmeasuredTotals } from './meterOutage';

const WITHOUT_GRID_ENERGY = {
  productionKwh: 20,
  consumptionKwh: 20,
  importKwh: 0,
  exportKwh: 0,
};

it.each([20, 0])(
  'clears a consumption of %d kWh on a 20 kWh day without grid energy',
  consumptionKwh => {
    const totals = { ...WITHOUT_GRID_ENERGY, consumptionKwh };

    expect(clearUnmeasuredTotals(totals, buildLiveReading())).toEqual({
      productionKwh: 20,
      consumptionKwh: null,
      importKwh: null,
      exportKwh: null,
    });
  },
);

it('keeps a day without grid energy when the plant has a battery', () => {
  const reading = buildLiveReading({ batterySocPct: 60 });

  expect(clearUnmeasuredTotals(WITHOUT_GRID_ENERGY, reading)).toEqual(
    WITHOUT_GRID_ENERGY,
  );
});

it('keeps the export of 0 kWh of a plant that imports', () => {
  const totals = { ...WITHOUT_GRID_ENERGY, importKwh: 0.1 };

  expect(clearUnmeasuredTotals(totals, buildLiveReading())).toEqual(totals);
});
