import { createTestStore } from '@test/stores/createTestStore';

import { listPlants } from './listPlants';

it('lists plants without storing the credentials', async () => {
  const { store, services } = await createTestStore();

  expect(
    await store.dispatch(listPlants('solis', { keySecret: 'secret' })),
  ).toMatchObject([{ name: 'Home plant' }]);
  expect(services.credentialStore.secrets.size).toBe(0);
});
