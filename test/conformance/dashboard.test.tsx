import { buildInverterLink, buildSite } from '@test/builders';
import { createTestServices } from '@test/fakes/createTestServices';
import { findFigure } from '@test/screens/findFigure';
import { renderApp } from '@test/screens/renderApp';
import { closeLoopbackServers } from '@test/servers/loopbackServer';
import { connectToSolisServer } from '@test/servers/solisConnection';
import { buildSolisBody } from '@test/servers/solisResponses';

import { TEST_LOGINS } from '../../dev/testLogins';
import { readSampleJson, readSampleText } from './samples';

afterEach(closeLoopbackServers);

/** Opens the app at `now`, with the real client receiving `body` as the station's state. */
async function openWithStationDetail(body, now: string) {
  const { provider } = await connectToSolisServer({
    credentials: TEST_LOGINS.solis,
    responses: { stationDetail: { body } },
  });
  const services = createTestServices();
  services.clock.setNow(now);

  await renderApp({
    services,
    serviceOverrides: {
      inverterProviders: { ...services.inverterProviders, solis: provider },
    },
    sites: [buildSite({ installDate: now.slice(0, 10) })],
    links: [buildInverterLink()],
  });
}

it("shows the hybrid station's 23.2 kWh", async () => {
  await openWithStationDetail(
    readSampleText('solis', 'hybrid-stationDetail.json'),
    '2026-10-14T16:20:00.000Z',
  );

  expect(await findFigure(/^Produced today, 23.2 kWh/)).toBeOnTheScreen();
});

it('shows neither ratio for the station without a meter', async () => {
  const data = readSampleJson('solis', 'no-meter-stationDetail.data.json');
  await openWithStationDetail(buildSolisBody(data), '2025-10-26T08:40:00.000Z');
  await findFigure('Producing now, 0.03 kW');

  expect(await findFigure('Self-consumption, Not available')).toBeOnTheScreen();
  expect(await findFigure('Self-sufficiency, Not available')).toBeOnTheScreen();
});
