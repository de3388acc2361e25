import type { RequestPriority } from './requestQueue';
import { createRequestQueue } from './requestQueue';

// p-queue starts its next task from a microtask.
beforeEach(() => jest.useFakeTimers({ now: 0, doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** Enqueues requests that never settle and returns their start times. */
async function measureStartTimes(requests: [string, RequestPriority][]) {
  const queue = createRequestQueue(500);
  const startTimesMs: number[] = [];
  requests.forEach(([accountKey, priority], index) => {
    void queue.enqueueRequest(accountKey, priority, () => {
      startTimesMs[index] = Date.now();
      return new Promise(() => {});
    });
  });
  await jest.runAllTimersAsync();
  return startTimesMs;
}

it('starts the next request after the interval, without awaiting a response', async () => {
  const startTimesMs = await measureStartTimes([
    ['a', 'history'],
    ['a', 'current'],
  ]);

  expect(startTimesMs).toEqual([0, 500]);
});

it('starts a current-state request ahead of queued history', async () => {
  const startTimesMs = await measureStartTimes([
    ['a', 'history'],
    ['a', 'history'],
    ['a', 'current'],
  ]);

  expect(startTimesMs).toEqual([0, 1000, 500]);
});

it('does not delay another account', async () => {
  const startTimesMs = await measureStartTimes([
    ['a', 'current'],
    ['b', 'current'],
  ]);

  expect(startTimesMs).toEqual([0, 0]);
});

it('continues after a failed request', async () => {
  const queue = createRequestQueue(500);

  const results = Promise.allSettled([
    queue.enqueueRequest('a', 'current', () => Promise.reject(new Error())),
    queue.enqueueRequest('a', 'current', () => Promise.resolve('response')),
  ]);
  await jest.runAllTimersAsync();

  expect(await results).toMatchObject([
    { status: 'rejected' },
    { value: 'response' },
  ]);
});
