import { buildInverterLink, buildSite, TEST_SITE_ID } from '@test/builders';
import { pressButton } from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { MoreScreen } from './MoreScreen';

it.each([
  ['Orientation', 'Orientation assistant, 35° tilt · South'],
  ['SiteSetup', /^Site details, 9.8 kWp/],
  ['InverterLink', 'Inverter, Solis · connected'],
  ['Tariff', /^Tariff, Fixed price · €0.30/],
])('opens %s from the row with its current value', async (name, label) => {
  const { onNavigate } = await renderWithProviders(<MoreScreen />, {
    sites: [buildSite()],
    links: [buildInverterLink()],
  });

  await pressButton(label);

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name,
    params: { siteId: TEST_SITE_ID },
  });
});
