import { screen } from '@testing-library/react-native';

import { selectSites } from '@/slices/sites';
import { buildInverterLink, buildSite } from '@test/builders';
import { pressButton, selectTab } from '@test/screens/formActions';
import { renderApp } from '@test/screens/renderApp';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { SitesScreen } from './SitesScreen';

const HOME = buildSite({ name: 'Home roof' });
const BARN = buildSite({ id: 'site-2', name: 'Barn' });

async function openSite(name, sites = [HOME, BARN]) {
  const testStore = await renderApp({ sites, links: [buildInverterLink()] });
  await selectTab('More');
  await pressButton(/^Settings/);
  await pressButton(/^Manage sites/);
  await pressButton(new RegExp(`^${name}`));
  return testStore;
}

it('lists each site with the status of its link', async () => {
  await renderWithProviders(<SitesScreen />, {
    sites: [HOME, BARN],
    links: [buildInverterLink({ status: 'auth_failed' })],
  });

  expect(
    screen.getByRole('button', {
      name: /^Home roof, .*Solis · keys refused, On the Dashboard$/,
    }),
  ).toBeVisible();
  expect(
    screen.getByRole('button', { name: /^Barn, .*Not connected$/ }),
  ).toBeVisible();
});

it('opens an empty Site Setup from "Add site"', async () => {
  const { onNavigate } = await renderWithProviders(<SitesScreen />, {
    sites: [HOME],
  });

  await pressButton('Add site');

  expect(onNavigate.mock.lastCall[0].payload).toEqual({ name: 'SiteSetup' });
});

it('edits the opened site instead of the active one', async () => {
  await openSite('Barn');

  await pressButton(/^Site details/);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Barn');
});

it('unlinks the inverter', async () => {
  const { services } = await openSite('Home roof');

  await pressButton('Disconnect inverter');
  await pressButton('Disconnect');

  await screen.findByRole('button', { name: 'Inverter, Not connected' });
  expect(services.credentialStore.secrets.size).toBe(0);
});

it('returns to the list after deleting the active site', async () => {
  const { store } = await openSite('Home roof');

  await pressButton('Delete site');
  await pressButton('Delete');

  await screen.findByRole('heading', { name: 'Manage sites' });
  expect(selectSites(store.getState())).toEqual([BARN]);
});

it('opens Welcome after deleting the last site', async () => {
  await openSite('Home roof', [HOME]);

  await pressButton('Delete site');
  await pressButton('Delete');

  expect(
    await screen.findByRole('button', { name: 'Restore backup' }),
  ).toBeVisible();
});
