import { screen } from '@testing-library/react-native';

import { flushState } from '@/workflows/storage/flushState';
import { TEST_PRICE_ZONE } from '@test/builders';
import { selectTab } from '@test/screens/formActions';
import { renderApp } from '@test/screens/renderApp';
import { createSyncStore, simulateClouds } from '@test/stores/createSyncStore';

jest.mock('@/log');

it('opens every tab offline when all stored readings, totals and prices are corrupt', async () => {
  const { store, services, runSync, readSeries } = await createSyncStore({
    priceZone: TEST_PRICE_ZONE,
  });
  simulateClouds(services);
  await runSync();
  await store.dispatch(flushState());
  for (const [key, text] of readSeries())
    services.storage.writeValue(key, text.slice(0, -1));
  services.network.setIsOnline(false);

  await renderApp({ services });

  for (const name of ['History', 'Calendar', 'Insights']) {
    await selectTab(name);
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});
