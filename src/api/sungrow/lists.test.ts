import { range } from 'es-toolkit';

import { closeLoopbackServers } from '@test/servers/loopbackServer';
import { connectToSungrowServer } from '@test/servers/sungrowConnection';
import { buildSungrowPlant } from '@test/servers/sungrowResponses';

afterEach(closeLoopbackServers);

it('lists the plants of every page', async () => {
  const { provider, request } = await connectToSungrowServer({
    plants: range(230).map(id => buildSungrowPlant({ ps_id: id })),
  });

  const plants = await provider.listPlants(request);

  expect(plants.map(({ id }) => id)).toEqual(range(230).map(String));
});

it.each([
  ['8400', 'Wp', 8.4],
  ['1.25', 'MWp', 1250],
  ['--', '', null],
  ['8.4', 'hp', null],
])('reads the capacity "%s %s" as %s kWp', async (value, unit, capacityKwp) => {
  const { provider, request } = await connectToSungrowServer({
    plants: [buildSungrowPlant({ total_capcity: { value, unit } })],
  });

  expect(await provider.listPlants(request)).toEqual([
    { id: '5170042', name: 'Orchard House', capacityKwp },
  ]);
});
