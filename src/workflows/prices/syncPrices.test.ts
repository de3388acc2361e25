import { ProviderError } from '@/api/ProviderError';
import { selectHasPriceToken } from '@/slices/syncActivity';
import { TEST_DATE, TEST_PRICE_ZONE } from '@test/builders';
import {
  createSyncStore,
  deferNextCall,
  simulateClouds,
} from '@test/stores/createSyncStore';

import { removePriceToken, savePriceToken, testPriceToken } from './priceToken';
import { PRICE_TOKEN_KEY, readPriceToken } from './readPriceToken';

jest.mock('@/log');

async function createMarketPriceStore(site) {
  const app = await createSyncStore({
    priceZone: TEST_PRICE_ZONE,
    installDate: TEST_DATE,
    ...site,
  });
  simulateClouds(app.services);
  return {
    ...app,
    clock: app.services.clock,
    fetchPrices: app.services.priceProvider.fetchPrices,
  };
}

it.each([
  [
    'only today before the auction',
    '2026-06-15T10:55:00.000Z',
    '2026-06-15T22:00:00.000Z',
  ],
  [
    'today and tomorrow after the auction',
    '2026-06-15T11:30:00.000Z',
    '2026-06-16T22:00:00.000Z',
  ],
])('requests %s', async (_title, now, end) => {
  const { runSync, clock, fetchPrices } = await createMarketPriceStore();
  clock.setNow(now);

  await runSync();

  expect(fetchPrices.mock.calls).toMatchObject([
    [{ start: '2026-06-14T22:00:00.000Z', end }],
  ]);
});

it('does not request stored prices again', async () => {
  const { runSync, clock, fetchPrices } = await createMarketPriceStore();
  await runSync();
  clock.advanceMinutes(120);

  await runSync();

  expect(fetchPrices).toHaveBeenCalledTimes(1);
});

it('prices the past days that have readings', async () => {
  const { runSync, readTotal } = await createMarketPriceStore({
    installDate: '2026-06-13',
  });

  await runSync();

  expect(readTotal('2026-06-13').priceBasis).toBe('market');
});

it('requests past prices 14 days at a time, newest first', async () => {
  const { runSync, fetchPrices } = await createMarketPriceStore({
    installDate: '2026-05-31',
  });

  await runSync();

  expect(fetchPrices.mock.calls.map(([{ start }]) => start)).toEqual([
    '2026-06-14T22:00:00.000Z',
    '2026-05-31T22:00:00.000Z',
    '2026-05-30T22:00:00.000Z',
  ]);
});

it('sends no request for a fixed price', async () => {
  const { runSync, fetchPrices } = await createMarketPriceStore({
    priceZone: null,
  });

  await runSync();

  expect(fetchPrices).not.toHaveBeenCalled();
});

it('replaces fallback prices once the service is reachable', async () => {
  const { runSync, clock, fetchPrices, readTotal } =
    await createMarketPriceStore();
  fetchPrices.mockRejectedValueOnce(
    new ProviderError('unreachable', 'Injected'),
  );
  await runSync();
  expect(readTotal(TEST_DATE).priceBasis).toBe('fallback');
  clock.advanceMinutes(1);

  await runSync();

  expect(readTotal(TEST_DATE).priceBasis).toBe('market');
});

it.each([
  [25, 1],
  [30, 2],
])(
  '%d minutes after a response without prices, has sent %d requests',
  async (minuteCount, expectedCount) => {
    const { runSync, clock, fetchPrices } = await createMarketPriceStore();
    fetchPrices.mockResolvedValue([]);
    await runSync();
    clock.advanceMinutes(minuteCount);

    await runSync();

    expect(fetchPrices).toHaveBeenCalledTimes(expectedCount);
  },
);

it('stops requesting prices that are 15 days overdue', async () => {
  const { runSync, clock, fetchPrices } = await createMarketPriceStore({
    installDate: '2026-05-31',
  });
  fetchPrices.mockResolvedValue([]);
  await runSync();
  clock.advanceMinutes(360);

  await runSync();

  expect(fetchPrices.mock.lastCall[0].start).toBe('2026-05-31T22:00:00.000Z');
});

describe('the token', () => {
  async function createRejectedTokenStore() {
    const app = await createMarketPriceStore();
    app.fetchPrices.mockRejectedValueOnce(
      new ProviderError('auth', 'Injected'),
    );
    await app.runSync();
    return app;
  }

  it('is not sent again after a refusal', async () => {
    const { runSync, clock, fetchPrices } = await createRejectedTokenStore();
    clock.advanceMinutes(120);

    await runSync();

    expect(fetchPrices).toHaveBeenCalledTimes(1);
  });

  it('is trimmed and used again once it is saved', async () => {
    const { store, runSync, readTotal } = await createRejectedTokenStore();
    const token = await store.dispatch(readPriceToken());

    await store.dispatch(savePriceToken(` ${token}\n`));
    await runSync();

    expect(readTotal(TEST_DATE).priceBasis).toBe('market');
  });

  it('is required for any request', async () => {
    const { store, runSync, fetchPrices } = await createMarketPriceStore();

    await store.dispatch(removePriceToken());
    await runSync();

    expect(fetchPrices).not.toHaveBeenCalled();
    expect(selectHasPriceToken(store.getState())).toBe(false);
  });

  it('is not replaced by a failed test', async () => {
    const { store } = await createMarketPriceStore();
    const expected = await store.dispatch(readPriceToken());

    await expect(
      store.dispatch(testPriceToken('wrong', TEST_PRICE_ZONE)),
    ).rejects.toMatchObject({ kind: 'auth' });

    expect(await store.dispatch(readPriceToken())).toBe(expected);
  });
});

it('ignores the refusal of a token that was replaced during the request', async () => {
  const { store, runSync, readTotal, fetchPrices, services } =
    await createMarketPriceStore();
  const validToken = await store.dispatch(readPriceToken());
  services.credentialStore.secrets.set(PRICE_TOKEN_KEY, 'revoked-token');
  const call = deferNextCall(fetchPrices);
  const sync = runSync();
  const sendResponse = await call;

  await store.dispatch(savePriceToken(validToken));
  sendResponse(Promise.reject(new ProviderError('auth', 'Injected')));
  await sync;

  expect(readTotal(TEST_DATE).priceBasis).toBe('market');
});

it('loads the prices once a locked keychain is readable', async () => {
  const { runSync, services, clock, fetchPrices } =
    await createMarketPriceStore();
  services.storage.setOpenResult('locked');
  await runSync();

  services.storage.setOpenResult('ready');
  clock.advanceMinutes(1);
  await runSync();

  expect(fetchPrices).toHaveBeenCalledTimes(1);
});
