import { screen } from '@testing-library/react-native';

import { buildSite } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import { pressButton } from '@test/formActions';
import { renderApp } from '@test/renderApp';

/** Stores a site, then restarts the app with a storage that does not open. */
async function restartApp(openResult) {
  const { services } = await createTestStore({ sites: [buildSite()] });
  services.storage.setOpenResult(openResult);
  await renderApp({ services });
  return services.storage;
}

it('does not offer to erase data that is only locked', async () => {
  await restartApp('locked');

  expect(screen.getByText('Unlock your phone')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Start again' })).toBeNull();
});

it('opens the stored site when a retry succeeds', async () => {
  const storage = await restartApp('locked');
  storage.setOpenResult('ready');

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

it('writes nothing when a retry fails', async () => {
  const storage = await restartApp('key_lost');
  const writeCount = storage.getWriteCount();

  await pressButton('Try again');

  await screen.findByText("That didn't help yet.");
  expect(storage.getWriteCount()).toBe(writeCount);
});

it('returns to Welcome after a confirmed erasure', async () => {
  await restartApp('key_lost');

  await pressButton('Start again');
  await pressButton('Erase');

  expect(await screen.findByRole('button', { name: 'Add site' })).toBeVisible();
});
