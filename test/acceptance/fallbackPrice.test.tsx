import { screen, userEvent } from '@testing-library/react-native';

import { ProviderError } from '@/api/ProviderError';
import { PRICE_TOKEN_KEY } from '@/workflows/prices/readPriceToken';
import {
  buildInverterLink,
  buildReading,
  buildSite,
  TEST_DATE,
  TEST_PRICE_ZONE,
} from '@test/builders';
import { createFakePrices } from '@test/fakePrices';
import { createTestServices } from '@test/fakes/createTestServices';
import { findFigure } from '@test/screens/findFigure';
import { renderApp } from '@test/screens/renderApp';
import { buildPriceDocument } from '@test/servers/entsoeDocuments';

/** The inverter reports 12 kWh self-supplied and 8 kWh exported. */
async function openWithUnreachablePrices() {
  const priceProvider = createFakePrices(
    new ProviderError('unreachable', 'Injected network failure'),
  );
  const services = createTestServices();
  await services.credentialStore.writeSecret(PRICE_TOKEN_KEY, 'test-token');
  const site = buildSite({
    priceZone: TEST_PRICE_ZONE,
    fixedTariff: 0.3,
    feedInTariff: 0.08,
    installDate: TEST_DATE,
  });

  await renderApp({
    services,
    serviceOverrides: { priceProvider },
    sites: [site],
    links: [buildInverterLink()],
    readings: [buildReading({ ts: '2026-06-15T10:00:00.000Z' })],
  });
  return priceProvider;
}

describe('acceptance check 6: price service unreachable', () => {
  it('values the savings at the fixed tariff and says so', async () => {
    await openWithUnreachablePrices();

    expect(await findFigure(/^Saved today, €4.24/)).toBeOnTheScreen();
    expect(
      screen.getByText('Using your fallback price of €0.30/kWh'),
    ).toBeOnTheScreen();
  });

  it('changes to market prices once the service responds', async () => {
    const priceProvider = await openWithUnreachablePrices();
    await findFigure(/^Saved today, €4.24/);
    priceProvider.setResponse(
      buildPriceDocument({ prices: Array(24).fill(100) }),
    );

    await userEvent.press(screen.getByRole('button', { name: 'Refresh' }));

    expect(await findFigure(/^Saved today, €1.84/)).toBeOnTheScreen();
    expect(screen.queryByText(/fallback price/)).not.toBeOnTheScreen();
  });
});
