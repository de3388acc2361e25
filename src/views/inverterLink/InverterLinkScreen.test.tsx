import { act, screen, waitFor } from '@testing-library/react-native';

import { selectSiteLink } from '@/slices/links';
import {
  buildInverterLink,
  buildLiveReading,
  buildSite,
  TEST_DATE,
  TEST_SITE_ID,
} from '@test/builders';
import {
  fillFields,
  pressButton,
  selectOption,
  selectTab,
} from '@test/screens/formActions';
import { renderApp } from '@test/screens/renderApp';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { InverterLinkScreen } from './InverterLinkScreen';

const SOLIS_KEYS = { 'Key ID': 'key-1', 'Key secret': 'secret-1' };
const SOLIS_LINK = buildInverterLink();
const SUNGROW_LINK = buildInverterLink({ brand: 'sungrow', plantId: '517' });

async function renderInverterLink(link?, siteOverrides = {}) {
  const app = await renderWithProviders(
    <InverterLinkScreen route={{ params: { siteId: TEST_SITE_ID } }} />,
    {
      sites: [buildSite({ installDate: TEST_DATE, ...siteOverrides })],
      links: link ? [link] : [],
    },
  );
  await screen.findByLabelText('Plant ID');
  return {
    ...app,
    inverter: app.services.inverter,
    getLink: () => selectSiteLink(app.store.getState(), TEST_SITE_ID),
  };
}

/** Keeps the connection test pending until the returned function is called. */
function deferResponse(inverter) {
  let resolveResponse;
  inverter.testConnection.mockReturnValue(
    new Promise(resolve => {
      resolveResponse = resolve;
    }),
  );
  return () => act(async () => resolveResponse(buildLiveReading()));
}

describe('the connection test', () => {
  it('sends trimmed values', async () => {
    const { inverter } = await renderInverterLink();
    await fillFields({
      'Key ID': ' key-1 ',
      'Key secret': 'secret-1\n',
      'Plant ID': ' 42 ',
    });

    await pressButton('Test');

    expect(inverter.testConnection).toHaveBeenCalledWith(
      expect.objectContaining({
        credentials: { keyId: 'key-1', keySecret: 'secret-1' },
        plantId: '42',
      }),
    );
  });

  it('sends nothing without a plant', async () => {
    const { inverter } = await renderInverterLink();
    await fillFields(SOLIS_KEYS);

    await pressButton('Test');

    expect(
      await screen.findByText('Find your plant or type its ID.'),
    ).toBeVisible();
    expect(inverter.testConnection).not.toHaveBeenCalled();
  });

  it('sends one request for a double tap', async () => {
    const { inverter } = await renderInverterLink(SUNGROW_LINK);
    deferResponse(inverter);

    await pressButton('Test');
    await pressButton('Test');

    expect(inverter.testConnection).toHaveBeenCalledTimes(1);
  });

  it('does not navigate after the user has left', async () => {
    const { services } = await renderApp({
      sites: [buildSite({ installDate: TEST_DATE })],
      links: [SOLIS_LINK],
    });
    const sendResponse = deferResponse(services.inverter);
    await selectTab('More');
    await pressButton(/^Inverter/);
    await pressButton('Test');

    await pressButton('Back');
    await sendResponse();

    expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
  });

  it.each([
    ['auth', 'Solis refused the login'],
    ['plant_not_found', "Solis can't find this plant"],
    ['rate_limited', 'Solis is limiting requests'],
    ['clock_skew', "Solis says this phone's clock is wrong"],
    ['timeout', "Solis didn't answer in time"],
    ['unreachable', "Solis can't be reached"],
    ['invalid_response', 'Solis sent an unreadable answer'],
  ])('explains the error kind "%s"', async (kind, title) => {
    const { inverter } = await renderInverterLink(SOLIS_LINK);
    inverter.setFailure(kind);

    await pressButton('Test');

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('lists the causes of a refused Sungrow login', async () => {
    const { inverter } = await renderInverterLink(SUNGROW_LINK);
    inverter.setFailure('auth');

    await pressButton('Test');

    expect(
      await screen.findByText(/region.*OAuth.*whitelist.*RSA/),
    ).toBeOnTheScreen();
  });

  it('shows a malformed RSA key at its field', async () => {
    const { inverter } = await renderInverterLink(SUNGROW_LINK);
    inverter.setFailure('auth', { invalidField: 'rsaPublicKey' });

    await pressButton('Test');

    expect(await screen.findByText(/^This isn't a valid key/)).toBeVisible();
  });
});

describe('the plant picker', () => {
  it('fills in the ID of the selected plant', async () => {
    await renderInverterLink();
    await fillFields(SOLIS_KEYS);

    await pressButton('Find my plant');
    await selectOption(/^Home plant/);

    expect(screen.getByLabelText('Plant ID')).toHaveDisplayValue(
      SOLIS_LINK.plantId,
    );
  });

  it.each([
    [4.2, 1],
    [9.5, 0],
  ])(
    'gives a site of %d kWp %d warning about a plant of 9.8 kWp',
    async (capacityKwp, expectedCount) => {
      const { inverter } = await renderInverterLink(SOLIS_LINK, {
        capacityKwp,
      });
      inverter.setData({
        plants: [{ id: '7', name: 'Barn', capacityKwp: 9.8 }],
      });

      await pressButton('Find my plant');
      await selectOption(/^Barn/);

      expect(screen.queryAllByText(/^This plant has 9\.8 kWp/)).toHaveLength(
        expectedCount,
      );
    },
  );

  it('explains an account without plants', async () => {
    const { inverter } = await renderInverterLink(SOLIS_LINK);
    inverter.setData({ plants: [] });

    await pressButton('Find my plant');

    expect(await screen.findByText('This account has no plants')).toBeVisible();
  });
});

it("preselects the Sungrow region of the site's time zone", async () => {
  await renderInverterLink(undefined, { timeZone: 'Australia/Sydney' });

  await selectOption('Sungrow');

  expect(screen.getByRole('button', { name: /, Australia$/ })).toBeVisible();
});

it('keeps typed keys while another brand is selected', async () => {
  await renderInverterLink();
  await fillFields(SOLIS_KEYS);

  await selectOption('Sungrow');
  await selectOption('Solis');

  expect(screen.getByLabelText('Key ID')).toHaveDisplayValue('key-1');
});

describe('a linked site', () => {
  it('preselects its brand and plant', async () => {
    await renderInverterLink(SUNGROW_LINK);

    expect(screen.getByRole('radio', { name: 'Sungrow' })).toBeChecked();
    expect(screen.getByLabelText('Plant ID')).toHaveDisplayValue('517');
  });

  it('asks before another plant replaces its history', async () => {
    const { inverter } = await renderInverterLink(SOLIS_LINK);
    await fillFields({ 'Plant ID': '42' });

    await pressButton('Test');

    expect(
      await screen.findByText('Switch to another plant?'),
    ).toBeOnTheScreen();
    expect(inverter.testConnection).not.toHaveBeenCalled();
  });

  it('is unlinked after a confirmation', async () => {
    const { getLink } = await renderInverterLink(SOLIS_LINK);

    await pressButton('Disconnect inverter');
    await pressButton('Disconnect');

    await waitFor(() => expect(getLink()).toBeNull());
  });
});
