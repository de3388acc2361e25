import { TEST_SITE_ID } from '@test/builders';
import { closeLoopbackServers } from '@test/servers/loopbackServer';
import { buildSolisErrorBody } from '@test/servers/solisResponses';
import { buildSungrowError } from '@test/servers/sungrowResponses';
import { createLoopbackStore } from '@test/stores/createLoopbackStore';
import { UNMETERED } from '@test/timeSeries';

import { refreshSite } from './syncSite';

/**
 * Savings: 0.6 kW × (6 h × 0.10 − 2 h × 0.05) + 24 kWh × 0.08.
 * Grid cost: 0.6 kW × 16 h × 0.10.
 */
const FULL_DAY = {
  productionKwh: 28.8,
  consumptionKwh: 14.4,
  importKwh: 9.6,
  exportKwh: 24,
  savings: 2.22,
  gridCost: expect.closeTo(0.96, 2),
  completeness: 1,
  priceBasis: 'market',
};

function getProductionW({ hour }) {
  return hour >= 8 && hour < 16 ? 3600 : 0;
}

function getMeteredPower(time) {
  return { productionW: getProductionW(time), consumptionW: 600 };
}

/** Without meter data, both clouds report the production as the consumption. */
function getUnmeteredPower(time) {
  const productionW = getProductionW(time);
  return { productionW, consumptionW: productionW };
}

function getPricePerMwh({ hour }) {
  return hour === 12 || hour === 13 ? -50 : 100;
}

async function createLinkedStore(brand, date = '2026-06-15') {
  const app = await createLoopbackStore(brand, date, {
    getPower: getMeteredPower,
    getPricePerMwh,
  });
  await app.linkAtTime(`${date}T10:00`);
  return app;
}

afterEach(closeLoopbackServers);

describe.each([
  {
    brand: 'solis',
    readingsEndpoint: 'stationDay',
    quotaError: buildSolisErrorBody('R0000', 'No authority too many request'),
    permissionError: buildSolisErrorBody('R0000', 'No authority'),
  },
  {
    brand: 'sungrow',
    readingsEndpoint: 'getDevicePointMinuteDataList',
    quotaError: buildSungrowError('E999'),
    permissionError: buildSungrowError('E900'),
  },
])('$brand', ({ brand, readingsEndpoint, quotaError, permissionError }) => {
  it('completes a day that was synced in parts', async () => {
    const app = await createLinkedStore(brand);

    await app.syncAtTime('2026-06-15T12:35');
    await app.syncAtTime('2026-06-15T23:50');
    await app.syncAtTime('2026-06-16T00:20');
    await app.syncAtTime('2026-06-16T06:00');

    expect(app.readTotal('2026-06-15')).toMatchObject(FULL_DAY);
  });

  it('loads a day on which the app was closed', async () => {
    const app = await createLinkedStore(brand);
    await app.restartApp();

    await app.syncAtTime('2026-06-17T09:00');

    expect(app.readTotal('2026-06-16')).toMatchObject(FULL_DAY);
  });

  it.each([
    [23, '2026-03-29', '2026-03-30T06:00', 0.9],
    [25, '2026-10-25', '2026-10-26T06:00', 1.02],
  ])('prices a day of %d hours', async (_hours, date, nextDay, gridCost) => {
    const app = await createLinkedStore(brand, date);

    await app.syncAtTime(nextDay);

    expect(app.readTotal(date)).toMatchObject({
      savings: 2.22,
      gridCost: expect.closeTo(gridCost, 2),
    });
  });

  it('reprices a day whose prices are published late', async () => {
    const app = await createLinkedStore(brand);
    app.simulation.getPricePerMwh = () => null;
    await app.syncAtTime('2026-06-17T06:00');
    expect(app.readTotal('2026-06-16').priceBasis).toBe('fallback');
    app.simulation.getPricePerMwh = getPricePerMwh;

    await app.syncAtTime('2026-06-17T12:00');

    expect(app.readTotal('2026-06-16')).toMatchObject(FULL_DAY);
  });

  it('completes a day after an exhausted quota', async () => {
    const app = await createLinkedStore(brand);
    app.server.state.responses = { [readingsEndpoint]: { body: quotaError } };
    await app.syncAtTime('2026-06-16T06:00');
    app.server.state.responses = {};

    await app.syncAtTime('2026-06-16T07:00');

    expect(app.readTotal('2026-06-15')).toMatchObject(FULL_DAY);
  });

  describe('during a meter outage', () => {
    async function createStoreWithOutage() {
      const app = await createLinkedStore(brand);
      app.simulation.getPower = getUnmeteredPower;
      await app.syncAtTime('2026-06-17T12:00');
      return app;
    }

    it.each([
      ['today', '2026-06-17'],
      ['a final day', '2026-06-16'],
    ])('stores the total of %s as unmetered', async (_title, date) => {
      const { readTotal } = await createStoreWithOutage();

      expect(readTotal(date)).toMatchObject(UNMETERED);
    });

    it.each([
      ['today', '2026-06-17'],
      ['a final day', '2026-06-16'],
    ])('stores the readings of %s as unmetered', async (_title, date) => {
      const { readReadings } = await createStoreWithOutage();

      expect(readReadings(date).at(-1).consumptionWh).toBeNull();
    });
  });

  describe('with keys that lack the permission for readings', () => {
    async function createStoreWithoutPermission() {
      const app = await createLinkedStore(brand);
      app.server.state.responses[readingsEndpoint] = { body: permissionError };
      await app.syncAtTime('2026-06-15T11:00');
      return app;
    }

    it('continues to load the live reading', async () => {
      const app = await createStoreWithoutPermission();

      await app.syncAtTime('2026-06-15T17:00');

      expect(app.readTotal('2026-06-15').productionKwh).toBe(28.8);
    });

    it('sends no further history request within an hour', async () => {
      const app = await createStoreWithoutPermission();
      app.server.requests.length = 0;

      await app.syncAtTime('2026-06-15T11:30');

      expect(app.server.requests).toHaveLength(1);
    });

    it('continues to load the final totals', async () => {
      const app = await createStoreWithoutPermission();

      await app.syncAtTime('2026-06-16T12:00');

      expect(app.readTotal('2026-06-15').productionKwh).toBe(28.8);
    });
  });
});

describe('a Sungrow session', () => {
  function changePassword({ state }) {
    state.credentials = { ...state.credentials, password: 'changed' };
    state.validToken = null;
  }

  it('is renewed after it expired while the app was closed', async () => {
    const app = await createLinkedStore('sungrow');
    app.server.state.validToken = null;
    await app.restartApp();

    await app.syncAtTime('2026-06-16T12:00');

    expect(app.readTotal('2026-06-15')).toMatchObject(FULL_DAY);
  });

  it('does not repeat a rejected login on a refresh after a restart', async () => {
    const app = await createLinkedStore('sungrow');
    changePassword(app.server);
    await app.syncAtTime('2026-06-15T11:00');
    await app.restartApp();
    app.server.state.calls = [];

    await app.dispatch(refreshSite(TEST_SITE_ID));

    expect(app.server.listCalls('login')).toHaveLength(0);
  });

  it('sets auth_failed when the login of a history request is rejected', async () => {
    const app = await createLinkedStore('sungrow');
    const { state } = app.server;
    state.credentials = { ...state.credentials, password: 'changed' };
    state.responses.getDevicePointMinuteDataList = [
      { body: buildSungrowError('E00003') },
    ];

    await app.syncAtTime('2026-06-15T11:00');

    expect(app.getLink().status).toBe('auth_failed');
  });
});
