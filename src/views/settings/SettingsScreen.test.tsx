import { screen, waitFor } from '@testing-library/react-native';

import { selectSettings } from '@/slices/settings';
import { addSite, selectSites } from '@/slices/sites';
import { useAutomaticSync } from '@/views/root/useAutomaticSync';
import { buildInverterLink, buildSite } from '@test/builders';
import {
  dragSlider,
  fillFields,
  pressButton,
  selectOption,
} from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { SettingsScreen } from './SettingsScreen';

jest.mock('@/log');

// The `sites` option would unmount the screen with the last site.
const SEED = { actions: [addSite(buildSite())], links: [buildInverterLink()] };
const POP_TO_HOME = { type: 'POP_TO', payload: { name: 'Home' } };

function renderSettings() {
  return renderWithProviders(<SettingsScreen />, SEED);
}

async function moveIntervalSlider(intervalMin) {
  await pressButton('Refresh interval, Every 5 min');
  await dragSlider(intervalMin);
}

it('selects a language by its native name', async () => {
  const { store } = await renderSettings();

  await pressButton('Language, System');
  await fillFields({ Search: 'cestina' });
  await selectOption('Čeština');

  expect(selectSettings(store.getState()).language).toBe('cs');
});

it('applies the language at once', async () => {
  await renderSettings();

  await pressButton('Language, System');
  await selectOption('Deutsch');

  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
});

it('applies the theme at once', async () => {
  const { services } = await renderSettings();

  await pressButton('Theme, System');
  await selectOption('Dark');

  expect(screen.getByRole('button', { name: 'Theme, Dark' })).toBeVisible();
  expect(services.device.setWindowBackground).toHaveBeenLastCalledWith(
    '#0A101C',
  );
});

it('selects a unit from its example', async () => {
  const { store } = await renderSettings();

  await pressButton('Units, Kilowatt-hours (kWh)');
  await selectOption(/For example 9.85\sMWh/);

  expect(selectSettings(store.getState()).units).toBe('MWh');
});

it('registers the background task with a saved interval', async () => {
  function SyncingSettingsScreen() {
    useAutomaticSync();
    return <SettingsScreen />;
  }
  const { services } = await renderWithProviders(
    <SyncingSettingsScreen />,
    SEED,
  );

  await moveIntervalSlider(45);
  await pressButton('Save');

  expect(services.backgroundScheduler.registerSyncTask.mock.calls).toEqual([
    [5],
    [45],
  ]);
});

it('keeps the interval on Cancel', async () => {
  const { store } = await renderSettings();

  await moveIntervalSlider(45);
  await pressButton('Cancel');

  expect(selectSettings(store.getState()).refreshMin).toBe(5);
});

describe('Delete all data', () => {
  async function renderFailedDeletion() {
    const result = await renderSettings();
    const deleteAllSecrets = jest
      .spyOn(result.services.credentialStore, 'deleteAllSecrets')
      .mockRejectedValue(new Error('Injected failure'));
    await pressButton('Delete all data');
    await pressButton('Delete all');
    await screen.findByRole('heading', { name: "Some data wasn't deleted" });
    deleteAllSecrets.mockRestore();
    return result;
  }

  it('deletes nothing on Cancel', async () => {
    const { store } = await renderSettings();

    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(selectSites(store.getState())).toHaveLength(1);
  });

  it('names only the failed step', async () => {
    await renderFailedDeletion();

    expect(screen.getByText('Keys and tokens')).toBeOnTheScreen();
    expect(screen.queryByText('Scheduled alerts')).toBeNull();
  });

  it('completes a failed deletion on retry', async () => {
    const { services, onNavigate } = await renderFailedDeletion();

    await pressButton('Try again');

    await waitFor(() =>
      expect(onNavigate.mock.calls).toMatchObject([[POP_TO_HOME]]),
    );
    expect(services.credentialStore.secrets.size).toBe(0);
  });

  it('leaves when the failure is dismissed and no site remains', async () => {
    const { onNavigate } = await renderFailedDeletion();

    await pressButton('Close');

    expect(onNavigate.mock.calls).toMatchObject([[POP_TO_HOME]]);
  });
});
