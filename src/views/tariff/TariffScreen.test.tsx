import { screen } from '@testing-library/react-native';

import { ProviderError } from '@/api/ProviderError';
import { selectSite } from '@/slices/sites';
import { readPriceToken } from '@/workflows/prices/readPriceToken';
import {
  buildInverterLink,
  buildPricePoint,
  buildSite,
  TEST_PRICE_ZONE,
  TEST_SITE_ID,
} from '@test/builders';
import {
  fillFields,
  pressButton,
  selectOption,
} from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { TariffScreen } from './TariffScreen';

jest.mock('@/log');

const CHANGED_SITE = {
  earlierTariffs: [
    { ...buildSite({ fixedTariff: 0.27 }), lastDate: '2026-06-09' },
  ],
};
const MARKET_SITE = { priceZone: TEST_PRICE_ZONE };

async function renderTariff(siteOverrides = {}, links = []) {
  const app = await renderWithProviders(
    <TariffScreen route={{ params: { siteId: TEST_SITE_ID } }} />,
    { sites: [buildSite(siteOverrides)], links },
  );

  async function waitForSavedSite() {
    await screen.findByText('Tariff saved.');
    return selectSite(app.store.getState(), TEST_SITE_ID);
  }

  return { ...app, waitForSavedSite };
}

describe('prices', () => {
  it.each(['32', '32 ct', '32 ct/kWh'])(
    'explains that "%s" is in cents',
    async text => {
      await renderTariff();
      await fillFields({ 'Electricity price': text });

      await pressButton('Save');

      expect(
        await screen.findByText(
          'That looks like cents. In EUR per kWh, enter 0.32.',
        ),
      ).toBeVisible();
    },
  );

  it('accepts 36 in a currency with a small unit', async () => {
    const { waitForSavedSite } = await renderTariff({ currency: 'HUF' });
    await fillFields({ 'Electricity price': '36' });

    await pressButton('Save');
    await pressButton('Apply');

    expect(await waitForSavedSite()).toMatchObject({ fixedTariff: 36 });
  });

  it('keeps the earlier tariff for the days before today', async () => {
    const { waitForSavedSite } = await renderTariff();
    await fillFields({ 'Electricity price': '0.35' });

    await pressButton('Save');
    await pressButton('Apply');

    expect(await waitForSavedSite()).toMatchObject({
      fixedTariff: 0.35,
      earlierTariffs: [{ fixedTariff: 0.3, lastDate: '2026-06-14' }],
    });
  });

  it('applies a tariff to all history', async () => {
    const { waitForSavedSite } = await renderTariff();
    await fillFields({ 'Electricity price': '0.35' });

    await pressButton('Save');
    await selectOption(/^To all history/);
    await pressButton('Apply');

    expect(await waitForSavedSite()).toMatchObject({
      fixedTariff: 0.35,
      earlierTariffs: [],
    });
  });

  it('keeps no tariff in the earlier currency', async () => {
    const { waitForSavedSite } = await renderTariff();
    await pressButton(/^Currency/);
    await fillFields({ Search: 'swiss' });
    await selectOption(/^CHF/);

    await pressButton('Save');
    await pressButton('Apply');

    expect(await waitForSavedSite()).toMatchObject({
      currency: 'CHF',
      earlierTariffs: [],
    });
  });

  it.each([
    ['9 June 2026', 1],
    ['10 June 2026', 0],
  ])(
    'gives a first day of %s %d warning about a later tariff',
    async (date, expectedCount) => {
      await renderTariff(CHANGED_SITE);
      await fillFields({ 'Electricity price': '0.25' });
      await pressButton('Save');

      await pressButton(/^First day/);
      await selectOption(date);

      expect(screen.queryAllByText(/began after that day/)).toHaveLength(
        expectedCount,
      );
    },
  );

  it('saves the typed self-consumption when the plant has no meter', async () => {
    const { waitForSavedSite } = await renderTariff({}, [
      buildInverterLink({ hasMeter: false }),
    ]);
    await fillFields({ 'Solar energy you use yourself': '45' });

    await pressButton('Save');

    expect(await waitForSavedSite()).toMatchObject({
      assumedSelfConsumptionPct: 45,
    });
  });
});

describe('a market price', () => {
  it('saves the zone of the location without a token', async () => {
    const { waitForSavedSite } = await renderTariff();
    await selectOption('Market price');
    await fillFields({ Surcharge: '0.18', VAT: '19' });

    await pressButton('Save');
    await pressButton('Apply');

    expect(await waitForSavedSite()).toMatchObject({
      priceZone: TEST_PRICE_ZONE,
      surchargePerKwh: 0.18,
      vatPct: 19,
      exchangeRate: 1,
    });
  });

  it('requires the exchange rate where the currencies differ', async () => {
    await renderTariff({ currency: 'SEK', timeZone: 'Europe/Stockholm' });
    await selectOption('Market price');
    await fillFields({ Surcharge: '0', VAT: '0' });

    await pressButton('Save');

    expect(await screen.findByText(/^Enter 0.001 to/)).toBeVisible();
  });

  it('stores a trimmed token', async () => {
    const { store, waitForSavedSite } = await renderTariff(MARKET_SITE);
    await fillFields({ 'ENTSO-E token': ' token-1\n' });

    await pressButton('Save');

    await waitForSavedSite();
    expect(await store.dispatch(readPriceToken())).toBe('token-1');
  });

  it('removes the hint to add a token later once one is typed', async () => {
    await renderTariff(MARKET_SITE);
    const hint = screen.getByText(/^You can add it later/);

    await fillFields({ 'ENTSO-E token': 'token-1' });

    expect(hint).not.toBeOnTheScreen();
  });

  it('confirms an accepted token', async () => {
    const { services } = await renderTariff(MARKET_SITE);
    services.priceProvider.fetchPrices.mockResolvedValue([buildPricePoint()]);
    await fillFields({ 'ENTSO-E token': 'token-1' });

    await pressButton('Test token');

    expect(await screen.findByText('The token works')).toBeVisible();
  });

  it('explains a refused token', async () => {
    const { services } = await renderTariff(MARKET_SITE);
    services.priceProvider.fetchPrices.mockRejectedValue(
      new ProviderError('auth', 'HTTP 401'),
    );
    await fillFields({ 'ENTSO-E token': 'token-1' });

    await pressButton('Test token');

    expect(
      await screen.findByText(/copied the token in full/),
    ).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  async function savePrice() {
    await pressButton('Save');
    await pressButton('Apply');
  }

  it('keeps the typed token while the keychain is locked', async () => {
    const { services } = await renderTariff(MARKET_SITE);
    await fillFields({ 'ENTSO-E token': 'token-1' });
    services.storage.setOpenResult('locked');

    await pressButton('Save');

    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('ENTSO-E token')).toHaveDisplayValue(
      'token-1',
    );
  });

  it('can be repeated once the disk has space', async () => {
    const { services, waitForSavedSite } = await renderTariff();
    await fillFields({ 'Electricity price': '0.41' });
    services.storage.fillDisk();
    await savePrice();
    await screen.findByText(/^Couldn't save/);

    services.storage.setOpenResult('ready');
    await savePrice();

    expect(await waitForSavedSite()).toMatchObject({ fixedTariff: 0.41 });
  });
});
