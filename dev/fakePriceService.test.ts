import { createFakePriceService } from './fakePriceService';
import { createSwitches } from './switches';
import { TEST_PRICE_TOKEN } from './testLogins';

/** Requests 18 and 19 May 2026 in Central European Summer Time. */
function fetchTwoDays(now: string, token = TEST_PRICE_TOKEN) {
  const clock = { getNowMs: () => Date.parse(now) };
  return createFakePriceService(clock, createSwitches()).fetchPrices({
    token,
    zone: '10Y1001A1001A82H',
    start: '2026-05-17T22:00:00.000Z',
    end: '2026-05-19T22:00:00.000Z',
  });
}

it("returns only today's 96 prices before 13:00", async () => {
  expect(await fetchTwoDays('2026-05-18T12:59:00+02:00')).toHaveLength(96);
});

it("adds tomorrow's prices at 13:00", async () => {
  expect(await fetchTwoDays('2026-05-18T13:00:00+02:00')).toHaveLength(192);
});

it('rejects a token other than the test token', async () => {
  await expect(
    fetchTwoDays('2026-05-18T13:00:00+02:00', 'wrong'),
  ).rejects.toMatchObject({ kind: 'auth' });
});
