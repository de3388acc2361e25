import type { InverterProvider, ProviderOptions } from '@/api/InverterProvider';

import { createSungrowClient } from './createSungrowClient';
import { fetchCurrent } from './fetchCurrent';
import { fetchDailyTotals } from './fetchDailyTotals';
import { fetchHistory } from './fetchHistory';
import { createGateway } from './gateway';
import { fetchPlants } from './lists';
import { createContextLoader } from './plantContext';

export function createSungrowProvider(
  options: ProviderOptions,
): InverterProvider {
  const client = createSungrowClient(createGateway(options));
  const contextLoader = createContextLoader(client, options.clock);

  return {
    async listPlants(account) {
      await client.verifyCredentials(account);
      const plants = await fetchPlants(client, account);
      return plants.map(({ id, name, capacityKwp }) => ({
        id,
        name,
        capacityKwp,
      }));
    },

    async testConnection(connection) {
      await client.verifyCredentials(connection);
      contextLoader.invalidateProfile(connection);
      return fetchCurrent(await contextLoader.loadContext(connection));
    },

    async fetchCurrent(connection) {
      return fetchCurrent(await contextLoader.loadContext(connection));
    },

    async fetchHistory(request, from, to) {
      const context = await contextLoader.loadContext(request);
      return fetchHistory(context, request, { from, to });
    },

    async fetchDailyTotals(request, from, to) {
      const context = await contextLoader.loadContext(request);
      return fetchDailyTotals(context, request, { from, to });
    },
  };
}
