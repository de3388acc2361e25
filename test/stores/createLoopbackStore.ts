import { range } from 'es-toolkit';
import { DateTime } from 'luxon';

import { createInverterProviders } from '@/api/brands';
import { createEntsoeProvider } from '@/api/entsoe/createEntsoeProvider';
import type { InverterBrand } from '@/domain/entities/inverterLink';
import { HOUR_MS } from '@/domain/time/durations';
import { listDates, toIsoDateTime } from '@/domain/time/isoDate';
import { selectSiteLink } from '@/slices/links';
import { linkSite } from '@/workflows/links/linkSite';
import { PRICE_TOKEN_KEY } from '@/workflows/prices/readPriceToken';
import { syncSeries, syncSite } from '@/workflows/sync/syncSite';
import { buildSite, TEST_PRICE_ZONE, TEST_SITE_ID } from '@test/builders';
import { createTestServices } from '@test/fakes/createTestServices';
import {
  buildPriceDocument,
  NO_DATA_DOCUMENT,
} from '@test/servers/entsoeDocuments';
import { startLoopbackServer } from '@test/servers/loopbackServer';
import type { PlantModel } from '@test/servers/plantModel';
import {
  buildSolisState,
  buildSungrowState,
  simulatePlantDay,
} from '@test/servers/plantModel';
import { SOLIS_PLANT_ID } from '@test/servers/solisResponses';
import { SOLIS_CREDENTIALS, startSolisServer } from '@test/servers/solisServer';
import { SUNGROW_PLANT_ID } from '@test/servers/sungrowResponses';
import {
  startSungrowServer,
  SUNGROW_CREDENTIALS,
} from '@test/servers/sungrowServer';

import { createTestStore } from './createTestStore';

const TIME_ZONE = 'Europe/Berlin';

const STAND_INS = {
  solis: {
    startServer: startSolisServer,
    buildState: buildSolisState,
    credentials: SOLIS_CREDENTIALS,
    plantId: SOLIS_PLANT_ID,
  },
  sungrow: {
    startServer: startSungrowServer,
    buildState: buildSungrowState,
    credentials: SUNGROW_CREDENTIALS,
    plantId: SUNGROW_PLANT_ID,
  },
};

/** A test can replace both functions between syncs. */
interface Simulation {
  getPower: PlantModel;
  /** Null while the price is unpublished. */
  getPricePerMwh: (time: DateTime) => number | null;
}

function startPriceServer(simulation: Simulation) {
  const parseBoundMs = (text: string) =>
    DateTime.fromFormat(text, 'yyyyMMddHHmm', { zone: 'utc' }).toMillis();

  return startLoopbackServer(({ query }) => {
    const startMs = parseBoundMs(query.periodStart);
    const prices = range(startMs, parseBoundMs(query.periodEnd), HOUR_MS).map(
      timeMs =>
        simulation.getPricePerMwh(
          DateTime.fromMillis(timeMs, { zone: TIME_ZONE }),
        ),
    );
    const start = toIsoDateTime(startMs);
    return {
      body: prices.every(price => price === null)
        ? NO_DATA_DOCUMENT
        : buildPriceDocument({ start, prices, curveType: 'A01' }),
    };
  });
}

/**
 * One site with a market tariff, whose real clients call loopback servers.
 * Times are local, such as `2026-06-15T13:00`.
 */
export async function createLoopbackStore(
  brand: InverterBrand,
  installDate: string,
  simulation: Simulation,
) {
  const { startServer, buildState, credentials, plantId } = STAND_INS[brand];
  const server = await startServer();
  const priceServer = await startPriceServer(simulation);
  const services = createTestServices();
  services.credentialStore.secrets.set(PRICE_TOKEN_KEY, 'price-token');

  const createClients = () => ({
    inverterProviders: createInverterProviders({
      clock: services.clock,
      random: services.random,
      baseUrl: server.baseUrl,
      requestIntervalMs: 0,
    }),
    priceProvider: createEntsoeProvider({ baseUrl: priceServer.baseUrl }),
  });
  let app = await createTestStore({
    services,
    serviceOverrides: createClients(),
    sites: [buildSite({ installDate, priceZone: TEST_PRICE_ZONE })],
  });

  function setLocalTime(localTime: string) {
    const nowMs = DateTime.fromISO(localTime, { zone: TIME_ZONE }).toMillis();
    const dates = listDates({ from: installDate, to: localTime.slice(0, 10) });
    const days = dates.map(date =>
      simulatePlantDay(simulation.getPower, date, nowMs),
    );
    services.clock.setNow(toIsoDateTime(nowMs));
    Object.assign(server.state, { nowMs }, buildState(days));
  }

  return {
    server,
    priceServer,
    simulation,
    dispatch: action => app.store.dispatch(action),
    getLink: () => selectSiteLink(app.store.getState(), TEST_SITE_ID),
    readTotal: (date: string) =>
      app.database.readDailyTotal(TEST_SITE_ID, date),
    readReadings: (date: string) =>
      app.database.readReadings(TEST_SITE_ID, date),
    async linkAtTime(localTime: string) {
      setLocalTime(localTime);
      await app.store.dispatch(
        linkSite({ siteId: TEST_SITE_ID, brand, plantId, credentials }),
      );
      await app.store.dispatch(syncSeries(TEST_SITE_ID));
    },
    async syncAtTime(localTime: string) {
      setLocalTime(localTime);
      await app.store.dispatch(syncSite(TEST_SITE_ID));
    },
    /** Keeps the storage, and replaces the store and the clients. */
    async restartApp() {
      await app.dependencies.getPersistor().flush();
      app = await createTestStore({
        services,
        serviceOverrides: createClients(),
      });
    },
  };
}
