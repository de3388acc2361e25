import { screen } from '@testing-library/react-native';

import { selectSites } from '@/slices/sites';
import { renderApp } from '@test/screens/renderApp';

describe('acceptance check 1: a fresh install', () => {
  it('offers to add a site or restore a backup', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Add site' })).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Restore backup' }),
    ).toBeVisible();
  });

  it('has no sites and no credentials', async () => {
    const { store, services } = await renderApp();

    expect(selectSites(store.getState())).toEqual([]);
    expect(services.credentialStore.secrets.size).toBe(0);
  });
});
