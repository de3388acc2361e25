import { render, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import type { TestStoreOptions } from '@test/stores/createTestStore';
import { createTestStore } from '@test/stores/createTestStore';

/** Renders the whole app and resolves once it has hidden its splash screen. */
export async function renderApp(options?: TestStoreOptions) {
  const testStore = await createTestStore(options);
  const { store, dependencies } = testStore;

  await render(<App store={store} dependencies={dependencies} />);
  await waitFor(() =>
    expect(dependencies.device.hideSplashScreen).toHaveBeenCalled(),
  );

  return testStore;
}
