import { delay } from 'es-toolkit/promise/delay';
import PQueue from 'p-queue';

const PRIORITIES = { current: 1, history: 0 };

export type RequestPriority = keyof typeof PRIORITIES;

export interface RequestQueue {
  enqueueRequest<Result>(
    accountKey: string,
    priority: RequestPriority,
    startRequest: () => Promise<Result>,
  ): Promise<Result>;
}

/**
 * Starts the requests of each account one by one, at least `intervalMs` apart.
 * A request holds the queue for that interval, not until its response, so a
 * slow history request cannot delay a request for the current state.
 */
export function createRequestQueue(intervalMs: number): RequestQueue {
  const queues = new Map<string, PQueue>();

  function acquireSlot(accountKey: string, priority: RequestPriority) {
    // p-queue's `interval` option would block after the clock is set back.
    const queue = queues.get(accountKey) ?? new PQueue({ concurrency: 1 });
    queues.set(accountKey, queue);

    return new Promise<void>(resolve => {
      const holdSlot = () => {
        resolve();
        return delay(intervalMs);
      };
      void queue.add(holdSlot, { priority: PRIORITIES[priority] });
    });
  }

  return {
    async enqueueRequest(accountKey, priority, startRequest) {
      await acquireSlot(accountKey, priority);
      return startRequest();
    },
  };
}
