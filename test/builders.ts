import type { AlertRule } from '@/domain/entities/alertRule';
import type {
  DailyTotal,
  EnergyTotals,
  LiveReading,
  Reading,
} from '@/domain/entities/energy';
import type { InverterLink } from '@/domain/entities/inverterLink';
import type { PricePoint } from '@/domain/entities/pricePoint';
import type { Scenario } from '@/domain/entities/scenario';
import type { Site } from '@/domain/entities/site';
import type { LocalNotification } from '@/services';

/** The initial time of the test clock: 13:00 at the site of `buildSite`. */
export const TEST_NOW = '2026-06-15T11:00:00.000Z';
export const TEST_DATE = '2026-06-15';
export const TEST_SITE_ID = 'site-1';
export const TEST_PRICE_ZONE = '10Y1001A1001A82H';

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    id: TEST_SITE_ID,
    name: 'Home roof',
    capacityKwp: 9.8,
    tiltDeg: 35,
    azimuthDeg: 180,
    lat: 48.137,
    lon: 11.575,
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
    priceZone: null,
    fixedTariff: 0.3,
    feedInTariff: 0.08,
    surchargePerKwh: 0,
    vatPct: 0,
    exchangeRate: 1,
    earlierTariffs: [],
    assumedSelfConsumptionPct: 30,
    systemCost: 15_000,
    installDate: '2022-05-01',
    createdAt: TEST_NOW,
    ...overrides,
  };
}

export function buildInverterLink(
  overrides: Partial<InverterLink> = {},
): InverterLink {
  const siteId = overrides.siteId ?? TEST_SITE_ID;
  return {
    id: `link-${siteId}`,
    siteId,
    brand: 'solis',
    credentialRef: `credentials-${siteId}`,
    plantId: '1298491919448631809',
    status: 'ok',
    lastSyncAt: TEST_NOW,
    hasMeter: true,
    ...overrides,
  };
}

export function buildEnergyTotals(
  overrides: Partial<EnergyTotals> = {},
): EnergyTotals {
  return {
    productionKwh: 20,
    consumptionKwh: 15,
    importKwh: 3,
    exportKwh: 8,
    ...overrides,
  };
}

export function buildLiveReading(
  overrides: Partial<LiveReading> = {},
): LiveReading {
  return {
    ts: TEST_NOW,
    powerW: 6400,
    loadPowerW: 1200,
    gridPowerW: -5200,
    batteryPowerW: null,
    batterySocPct: null,
    hasMeter: true,
    todayTotals: buildEnergyTotals(),
    ...overrides,
  };
}

export function buildReading(overrides: Partial<Reading> = {}): Reading {
  return {
    ts: TEST_NOW,
    powerW: 6000,
    productionWh: 500,
    consumptionWh: 100,
    importWh: 0,
    exportWh: 400,
    source: 'backfill',
    ...overrides,
  };
}

/** The amounts are those of `buildEnergyTotals` at the tariff of `buildSite`. */
export function buildDailyTotal(
  overrides: Partial<DailyTotal> = {},
): DailyTotal {
  return {
    date: '2026-06-14',
    ...buildEnergyTotals(),
    savings: 4.24,
    feedInIncome: 0.64,
    gridCost: 0.9,
    completeness: 1,
    missing: false,
    priceBasis: 'fixed',
    ...overrides,
  };
}

export function buildPricePoint(
  overrides: Partial<PricePoint> = {},
): PricePoint {
  return {
    zone: TEST_PRICE_ZONE,
    start: TEST_NOW,
    end: '2026-06-15T12:00:00.000Z',
    pricePerMwh: 84.2,
    currency: 'EUR',
    source: 'entsoe',
    ...overrides,
  };
}

export function buildScenario(overrides: Partial<Scenario> = {}): Scenario {
  return {
    id: 'scenario-1',
    siteId: TEST_SITE_ID,
    name: 'Garage and battery',
    addKwp: 3,
    batteryKwh: 10,
    batteryCost: 5000,
    panelCost: 3000,
    priceChangePct: 2,
    paybackYears: 7,
    createdAt: TEST_NOW,
    ...overrides,
  };
}

export function buildAlertRule(overrides: Partial<AlertRule> = {}): AlertRule {
  const { siteId = TEST_SITE_ID, type = 'daily_summary' } = overrides;
  return {
    id: `${siteId}-${type}`,
    siteId,
    type,
    enabled: true,
    threshold: null,
    time: type === 'daily_summary' ? '20:00' : null,
    ...overrides,
  };
}

export function buildNotification(
  overrides: Partial<LocalNotification> = {},
): LocalNotification {
  return {
    id: 'alert',
    siteId: TEST_SITE_ID,
    title: 'Title',
    body: 'Body',
    deliverAt: null,
    ...overrides,
  };
}
