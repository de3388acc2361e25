import { noop } from 'es-toolkit';

import { processInBatches } from './processInBatches';

it('lets a timer run between two batches', async () => {
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  await processInBatches([1, 2, 3], item => events.push(item), {
    batchSize: 2,
  });

  expect(events).toEqual([1, 2, 'timer', 3]);
});

it('reports the progress after each batch', async () => {
  const onProgress = jest.fn();

  await processInBatches([1, 2, 3, 4], noop, { batchSize: 3, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.75], [1]]);
});

it('rejects after an abort', async () => {
  const controller = new AbortController();

  const result = processInBatches([1, 2], () => controller.abort(), {
    batchSize: 1,
    signal: controller.signal,
  });

  await expect(result).rejects.toThrow('aborted');
});
