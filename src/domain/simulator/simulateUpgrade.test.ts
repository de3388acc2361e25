import { simulateUpgrade } from './simulateUpgrade';

const BASELINE = {
  yearlyKwhPerKwp: 1000,
  selfConsumptionPct: 50,
  yearlyExportKwh: 4000,
  meteredDayCount: 365,
  selfSupplyPrice: 0.3,
  importPrice: 0.3,
  feedInTariff: 0.1,
  priceBasis: 'fixed',
  gridDays: null,
};
const NO_UPGRADE = {
  addKwp: 0,
  batteryKwh: 0,
  panelCost: 0,
  batteryCost: 0,
  priceChangePct: 0,
};

function runSimulation(upgrade, baseline = {}) {
  return simulateUpgrade(
    { ...BASELINE, ...baseline },
    { ...NO_UPGRADE, ...upgrade },
  );
}

it('values added production at the blended price', () => {
  expect(runSimulation({ addKwp: 3 }).bestCase.panelSavings).toBeCloseTo(600);
});

it('assumes one battery cycle a day in the best case', () => {
  expect(runSimulation({ batteryKwh: 10 }).bestCase.batterySavings).toBeCloseTo(
    657,
  );
});

it('limits the best case to the yearly export', () => {
  expect(runSimulation({ batteryKwh: 50 }).bestCase.batterySavings).toBeCloseTo(
    800,
  );
});

it('has no battery savings when export pays more than import costs', () => {
  expect(
    runSimulation({ batteryKwh: 10 }, { feedInTariff: 0.4 }).bestCase
      .batterySavings,
  ).toBe(0);
});

it.each([
  ['import', { importKwh: 2, exportKwh: 30 }, 146],
  ['export', { importKwh: 30, exportKwh: 2 }, 131.4],
])(
  "limits the history estimate to each day's %s",
  (_limit, day, expectedSavings) => {
    const { history } = runSimulation({ batteryKwh: 10 }, { gridDays: [day] });

    expect(history.batterySavings).toBeCloseTo(expectedSavings);
  },
);

it.each([
  [0, 0, 0],
  [6000, 0, 10],
  [6001, 0, 11],
  [6000, 5, 9],
  [6000, -10, null],
  [18_000, 0, 30],
  [18_001, 0, null],
])(
  'with 600 a year, a cost of %d and a price change of %d percent, returns the payback year %p',
  (panelCost, priceChangePct, expectedYear) => {
    expect(
      runSimulation({ addKwp: 3, panelCost, priceChangePct }).bestCase
        .paybackYears,
    ).toBe(expectedYear);
  },
);
