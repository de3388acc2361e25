import { catchProviderError } from '@test/catchProviderError';
import type { SolisFields } from '@test/servers/solisResponses';
import {
  buildSolisBody,
  buildSolisMonthRow,
  buildSolisStation,
} from '@test/servers/solisResponses';

import {
  parseStationDetail,
  parseStationList,
  parseStationMonth,
  parseStationTimeZone,
} from './responses';

const ZERO_GRID_COUNTERS = {
  gridPurchasedDayEnergy: 0,
  gridPurchasedTotalEnergy: 0,
  gridSellDayEnergy: 0,
  gridSellTotalEnergy: 0,
};

function parseStation(fields: SolisFields) {
  return parseStationDetail(buildSolisBody(buildSolisStation(fields)));
}

function parseMonthRow(fields: SolisFields, hasMeter = true) {
  return parseStationMonth(buildSolisBody([buildSolisMonthRow(fields)]), {
    hasMeter,
  });
}

describe('parseStationDetail', () => {
  it('reads an exporting station without a battery', () => {
    expect(parseStation({})).toEqual({
      ts: '2026-06-15T11:00:00.000Z',
      powerW: 4200,
      loadPowerW: 1100,
      gridPowerW: -3100,
      batteryPowerW: null,
      batterySocPct: null,
      hasMeter: true,
      todayTotals: {
        productionKwh: 20,
        consumptionKwh: 15,
        importKwh: 3,
        exportKwh: 8,
      },
    });
  });

  it.each([
    [{ dayEnergy: 850, dayEnergyStr: 'Wh' }, 0.85],
    [{ dayEnergy: 1.001, dayEnergyStr: 'MWh' }, 1001],
    [{ dayEnergy: 640, dayEnergyStr: 'MWh', dayEnergyPec: '0.001' }, 640],
    [{ dayEnergy: '12.5' }, 12.5],
  ])('converts %j to %d kWh', (fields, expectedKwh) => {
    expect(parseStation(fields).todayTotals.productionKwh).toBe(expectedKwh);
  });

  it('returns null grid values for a grid-tied station without counters', () => {
    expect(
      parseStation({ ...ZERO_GRID_COUNTERS, stationTypeNew: 0 }),
    ).toMatchObject({
      hasMeter: false,
      loadPowerW: null,
      gridPowerW: null,
      todayTotals: { consumptionKwh: null, importKwh: null, exportKwh: null },
    });
  });

  it('detects a meter from the lifetime import alone', () => {
    const reading = parseStation({
      ...ZERO_GRID_COUNTERS,
      stationTypeNew: 0,
      gridPurchasedTotalEnergy: 0.3,
    });

    expect(reading.hasMeter).toBe(true);
  });

  it('reports an empty, idle battery as 0%', () => {
    expect(parseStation({ batteryChargeTotalEnergy: 310 })).toMatchObject({
      batteryPowerW: 0,
      batterySocPct: 0,
    });
  });

  it('clamps negative standby power to 0', () => {
    expect(parseStation({ power: -0.004 }).powerW).toBe(0);
  });

  it('needs only the time, power and production', () => {
    const body = buildSolisBody({
      dataTimestamp: 1781521200000,
      power: 90,
      powerStr: 'W',
      dayEnergy: 0,
    });

    expect(parseStationDetail(body)).toMatchObject({
      powerW: 90,
      hasMeter: false,
    });
  });

  it.each([
    ['an unknown unit', { powerStr: 'hp' }],
    ['a missing unit', { powerStr: null }],
    ['a missing counter', { dayEnergy: null }],
    ['a negative counter', { dayEnergy: -1 }],
    ['a placeholder value', { power: '--' }],
    ['a timestamp in seconds', { dataTimestamp: '1781521200' }],
  ])('rejects %s', (_description, fields) => {
    expect(catchProviderError(() => parseStation(fields))).toMatchObject({
      kind: 'invalid_response',
    });
  });
});

describe('parseStationTimeZone', () => {
  it.each([
    [{ timeZoneStandardId: 'Europe/Lisbon' }, 'Europe/Lisbon'],
    [{ timeZoneName: '(UTC-07:00) America/Denver' }, 'America/Denver'],
    [{ timeZoneName: '(UTC+01:00) Brüssel, Paris' }, undefined],
  ])('reads %j as %s', (station, expectedZone) => {
    expect(parseStationTimeZone(buildSolisBody(station))).toBe(expectedZone);
  });
});

describe('parseStationList', () => {
  it.each([
    [{ capacity: 0.25, capacityStr: 'MWp' }, 250],
    [{ capacityStr: 'kVA' }, null],
  ])('reads the capacity of %j as %p', (fields, capacityKwp) => {
    const body = buildSolisBody({
      page: { records: [buildSolisStation(fields)] },
    });

    expect(parseStationList(body)).toMatchObject([{ capacityKwp }]);
  });
});

describe('parseStationMonth', () => {
  it('applies the energy unit to production only', () => {
    expect(parseMonthRow({ energy: 1.2, energyStr: 'MWh' })).toEqual([
      {
        date: '2026-06-14',
        productionKwh: 1200,
        consumptionKwh: 14,
        importKwh: 2.5,
        exportKwh: 30,
      },
    ]);
  });

  it('returns null grid values without a meter', () => {
    expect(parseMonthRow({}, false)).toMatchObject([
      { consumptionKwh: null, importKwh: null, exportKwh: null },
    ]);
  });

  it('returns null grid values for a day before the meter was installed', () => {
    expect(
      parseMonthRow({ gridPurchasedEnergy: 0, gridSellEnergy: 0 }),
    ).toMatchObject([
      { consumptionKwh: null, importKwh: null, exportKwh: null },
    ]);
  });

  it('keeps the zero grid values of a day on battery power', () => {
    const days = parseMonthRow({
      gridPurchasedEnergy: 0,
      gridSellEnergy: 0,
      batteryDischargeEnergy: 6,
    });

    expect(days).toMatchObject([{ importKwh: 0, exportKwh: 0 }]);
  });

  it('keeps a measured production of 0', () => {
    expect(parseMonthRow({ energy: 0, gridSellEnergy: 0 })).toMatchObject([
      { productionKwh: 0 },
    ]);
  });

  it('omits an all-zero row', () => {
    expect(
      parseMonthRow({
        energy: 0,
        homeLoadEnergy: 0,
        gridPurchasedEnergy: 0,
        gridSellEnergy: 0,
      }),
    ).toEqual([]);
  });

  it('clamps a negative consumption to 0', () => {
    expect(parseMonthRow({ homeLoadEnergy: -0.4 })).toMatchObject([
      { consumptionKwh: 0 },
    ]);
  });
});
