// Synthetic SolisCloud bodies: a metered 9.8 kWp plant without a battery.

import { TEST_NOW } from '@test/builders';

export const SOLIS_PLANT_ID = '1298491919455500077';

export type SolisFields = Record<string, unknown>;

export function buildSolisBody(data: unknown) {
  return { success: true, code: '0', msg: 'success', data };
}

export function buildSolisErrorBody(code: string, msg: string) {
  return { success: true, code, msg, data: null };
}

/** Serves as `stationDetail` data and as a `userStationList` record. */
export function buildSolisStation(overrides: SolisFields = {}): SolisFields {
  return {
    id: SOLIS_PLANT_ID,
    stationName: 'Barn roof',
    stationTypeNew: 4,
    capacity: 9.8,
    capacityStr: 'kWp',
    timeZoneStandardId: 'Europe/Berlin',
    dataTimestamp: String(Date.parse(TEST_NOW)),
    power: 4.2,
    powerStr: 'kW',
    powerPec: '1',
    psum: 3.1,
    psumStr: 'kW',
    totalLoadPower: 1.1,
    totalLoadPowerStr: 'kW',
    batteryPower: 0,
    batteryPowerStr: 'kW',
    batteryPercent: 0,
    dayEnergy: 20,
    dayEnergyStr: 'kWh',
    homeLoadEnergy: 15,
    homeLoadEnergyStr: 'kWh',
    gridPurchasedDayEnergy: 3,
    gridPurchasedDayEnergyStr: 'kWh',
    gridSellDayEnergy: 8,
    gridSellDayEnergyStr: 'kWh',
    gridPurchasedTotalEnergy: 1.9,
    gridPurchasedTotalEnergyStr: 'MWh',
    gridSellTotalEnergy: 6.4,
    gridSellTotalEnergyStr: 'MWh',
    ...overrides,
  };
}

export function buildSolisDayPoint(overrides: SolisFields = {}): SolisFields {
  return {
    timeStr: '12:00:00',
    power: 3600,
    powerStr: 'kW',
    powerPec: '0.001',
    psum: 2400,
    consumeEnergy: 1200,
    ...overrides,
  };
}

export function buildSolisMonthRow(overrides: SolisFields = {}): SolisFields {
  return {
    dateStr: '2026-06-14',
    energy: 41.5,
    energyStr: 'kWh',
    energyPec: '1',
    homeLoadEnergy: 14,
    gridPurchasedEnergy: 2.5,
    gridSellEnergy: 30,
    ...overrides,
  };
}
