import { closeLoopbackServers } from '@test/servers/loopbackServer';
import { buildSungrowPoints } from '@test/servers/sungrowResponses';

import { serveSample } from './sungrowSamples';

afterEach(closeLoopbackServers);

describe('login', () => {
  it('stores the token of login-success.json', async () => {
    const validToken = `100001_${'0'.repeat(32)}`;
    const { provider, request } = await serveSample(
      'login',
      'captured/login-success.json',
      { validToken },
    );

    await provider.testConnection(request);

    expect(await request.tokenStore.readToken()).toBe(validToken);
  });

  it.each([
    ['captured-web-api/login-wrong-password.json', '还剩4次'],
    ['document-examples/login-account-not-found.json', '账号不存在'],
  ])('fails with auth and no retry for %s', async (samplePath, text) => {
    const { server, provider, request } = await serveSample(
      'login',
      samplePath,
    );

    await expect(provider.testConnection(request)).rejects.toMatchObject({
      kind: 'auth',
      providerMessage: expect.stringContaining(text),
    });
    expect(server.requests).toHaveLength(1);
  });

  it('logs in once and repeats the call after error-token-invalid.json', async () => {
    const { server, provider, request } = await serveSample(
      'getPowerStationList',
      'document-examples/error-token-invalid.json',
    );

    await provider.listPlants(request);

    expect(server.state.calls.map(call => call.endpoint)).toEqual([
      'login',
      'getPowerStationList',
      'login',
      'getPowerStationList',
    ]);
  });
});

describe('lists', () => {
  it('reads plant-list.json', async () => {
    const { provider, request } = await serveSample(
      'getPowerStationList',
      'captured/plant-list.json',
    );

    const plants = await provider.listPlants(request);

    expect(plants).toHaveLength(26);
    expect(plants).toContainEqual({
      id: '9000002',
      name: 'Plant 2',
      capacityKwp: 479.5,
    });
  });

  it('applies the GMT+7 offset of plant-list.json', async () => {
    const { provider, request } = await serveSample(
      'getPowerStationList',
      'captured/plant-list.json',
      {
        realTimeRows: [
          buildSungrowPoints({
            ps_key: '9000002_11_0_0',
            device_time: '20261005135049',
          }),
        ],
      },
    );

    const reading = await provider.fetchCurrent({
      ...request,
      plantId: '9000002',
    });

    expect(reading.ts).toBe('2026-10-05T06:50:49.000Z');
  });

  it('reads plant-list-chinese-units.json', async () => {
    const { provider, request } = await serveSample(
      'getPowerStationList',
      'document-examples/plant-list-chinese-units.json',
    );

    expect(await provider.listPlants(request)).toMatchObject([
      { capacityKwp: 4.025 },
    ]);
  });

  it.each([
    'captured/device-list-meter-offline.json',
    'captured/device-list-four-inverters.json',
  ])('finds the meter in %s', async samplePath => {
    const { provider, request } = await serveSample(
      'getDeviceList',
      samplePath,
      {
        realTimeRows: [buildSungrowPoints({ p83102: '0.0', p83072: '0.0' })],
      },
    );

    expect((await provider.fetchCurrent(request)).hasMeter).toBe(true);
  });
});
