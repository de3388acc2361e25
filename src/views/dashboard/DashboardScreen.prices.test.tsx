import { screen, userEvent } from '@testing-library/react-native';

import { setHasPriceToken } from '@/slices/syncActivity';
import { setSyncFailure } from '@/slices/syncFailures';
import { buildSite, TEST_PRICE_ZONE, TEST_SITE_ID } from '@test/builders';
import { createFakePrices } from '@test/fakePrices';
import { findFigure } from '@test/screens/findFigure';
import { renderDashboard } from '@test/screens/renderDashboard';

const sites = [
  buildSite({ priceZone: TEST_PRICE_ZONE, surchargePerKwh: 0.186, vatPct: 25 }),
];

describe('with market prices for today', () => {
  beforeEach(async () => {
    await renderDashboard({
      sites,
      prices: await createFakePrices().fetchPrices(),
    });
  });

  it('shows the highest price with surcharge and VAT', async () => {
    expect(await findFigure('Highest at 20:00, €0.500 /kWh')).toBeOnTheScreen();
  });

  it('names the source', () => {
    expect(screen.getByText(/ENTSO-E Transparency Platform/)).toBeOnTheScreen();
  });

  it('shows no fallback note', () => {
    expect(screen.queryByText(/fallback price/)).not.toBeOnTheScreen();
  });

  it("says that tomorrow's prices are not published yet", async () => {
    await userEvent.press(screen.getByRole('radio', { name: 'Tomorrow' }));

    expect(screen.getByText(/^No prices for this day yet/)).toBeOnTheScreen();
  });
});

it('shows neither prices nor a fallback note for a fixed price', async () => {
  await renderDashboard();

  expect(screen.queryByText(/price/i)).not.toBeOnTheScreen();
});

const failure = {
  kind: 'auth',
  providerMessage: null,
  failureCount: 1,
  failedAtMs: 0,
  retryAtMs: null,
};

it.each([
  ['Add token', setHasPriceToken(false)],
  [
    'Fix token',
    setSyncFailure({ siteId: TEST_SITE_ID, stage: 'prices', failure }),
  ],
])(
  'navigates from the fallback note to the tariff with "%s"',
  async (buttonName, action) => {
    const { onNavigate } = await renderDashboard({ sites, actions: [action] });

    await userEvent.press(screen.getByRole('button', { name: buttonName }));

    expect(onNavigate.mock.lastCall[0].payload.name).toBe('Tariff');
  },
);
