import { upsertScenario } from '@/slices/scenarios';
import { buildScenario, buildSite } from '@test/builders';
import { createTestStore } from '@test/stores/createTestStore';

import { saveScenario } from './saveScenario';

jest.mock('@/log');

const original = buildScenario();

it('keeps a scenario across a restart', async () => {
  const { store, services } = await createTestStore({ sites: [buildSite()] });
  const scenario = await store.dispatch(saveScenario(buildScenario(), null));

  const restarted = await createTestStore({ services });

  expect(restarted.store.getState().scenarios).toEqual([scenario]);
});

it.each([
  ['an addition', null],
  ['an update', original],
])('reverts %s on a full disk', async (_description, replacedScenario) => {
  const { store, services } = await createTestStore({
    sites: [buildSite()],
    actions: [upsertScenario(original)],
  });
  services.storage.failWritesFrom(1);

  await expect(
    store.dispatch(
      saveScenario(buildScenario({ name: 'Second quote' }), replacedScenario),
    ),
  ).rejects.toThrow('Injected failure');
  services.storage.clearWriteFailures();

  expect(store.getState().scenarios).toEqual([original]);
});
