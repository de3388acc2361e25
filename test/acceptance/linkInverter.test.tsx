import { screen } from '@testing-library/react-native';

import { selectSiteLink } from '@/slices/links';
import { buildSite, TEST_DATE, TEST_SITE_ID } from '@test/builders';
import {
  fillFields,
  pressButton,
  selectOption,
  selectTab,
} from '@test/screens/formActions';
import { renderApp } from '@test/screens/renderApp';
import { closeLoopbackServers } from '@test/servers/loopbackServer';
import { connectToSolisServer } from '@test/servers/solisConnection';
import { SOLIS_PLANT_ID } from '@test/servers/solisResponses';
import {
  SOLIS_AUTH_MESSAGE,
  SOLIS_CREDENTIALS,
} from '@test/servers/solisServer';
import { connectToSungrowServer } from '@test/servers/sungrowConnection';
import { SUNGROW_PLANT_ID } from '@test/servers/sungrowResponses';
import {
  SUNGROW_AUTH_MESSAGE,
  SUNGROW_CREDENTIALS,
} from '@test/servers/sungrowServer';

const WRONG_SECRET = 'wrong-secret';

const BRAND_CASES = [
  {
    brand: 'solis',
    displayName: 'Solis',
    connectToServer: connectToSolisServer,
    validFields: {
      'Key ID': SOLIS_CREDENTIALS.keyId,
      'Key secret': SOLIS_CREDENTIALS.keySecret,
      'Plant ID': SOLIS_PLANT_ID,
    },
    secretLabel: 'Key secret',
    authMessage: SOLIS_AUTH_MESSAGE,
  },
  {
    brand: 'sungrow',
    displayName: 'Sungrow',
    connectToServer: connectToSungrowServer,
    validFields: {
      'App key': SUNGROW_CREDENTIALS.appKey,
      'Secret key': SUNGROW_CREDENTIALS.secretKey,
      'iSolarCloud account': SUNGROW_CREDENTIALS.account,
      Password: SUNGROW_CREDENTIALS.password,
      'Plant ID': SUNGROW_PLANT_ID,
    },
    secretLabel: 'Password',
    authMessage: SUNGROW_AUTH_MESSAGE,
  },
];

async function openInverterLink() {
  await selectTab('More');
  await pressButton(/^Inverter/);
}

afterEach(closeLoopbackServers);

describe.each(BRAND_CASES)('linking a $displayName inverter', brandCase => {
  async function renderLinkedApp() {
    const { provider } = await brandCase.connectToServer();
    const app = await renderApp({
      sites: [buildSite({ installDate: TEST_DATE })],
      serviceOverrides: { inverterProviders: { [brandCase.brand]: provider } },
    });
    await openInverterLink();
    await selectOption(brandCase.displayName);
    await fillFields(brandCase.validFields);
    await pressButton('Test');
    await screen.findByRole('tab', { name: 'Dashboard', selected: true });
    return app;
  }

  it('acceptance check 2: valid keys lead to the current power and its time', async () => {
    const { store } = await renderLinkedApp();

    expect(selectSiteLink(store.getState(), TEST_SITE_ID).status).toBe('ok');
    expect(
      await screen.findByLabelText(/^Producing now, 4\.20\skW/),
    ).toBeVisible();
    expect(screen.getByText(/^Updated (just now|5 min ago)/)).toBeVisible();
  });

  it('acceptance check 3: a wrong key is reported and not stored', async () => {
    const { store, services } = await renderLinkedApp();

    await openInverterLink();
    await fillFields({ [brandCase.secretLabel]: WRONG_SECRET });
    await pressButton('Test');

    expect(
      await screen.findByText(brandCase.authMessage, { exact: false }),
    ).toBeOnTheScreen();
    expect(selectSiteLink(store.getState(), TEST_SITE_ID).status).toBe(
      'auth_failed',
    );
    expect([...services.credentialStore.secrets.values()].join()).not.toContain(
      WRONG_SECRET,
    );
  });
});
