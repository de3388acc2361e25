import { chunk } from 'es-toolkit/array/chunk';
import { delay } from 'es-toolkit/promise/delay';

export interface ProgressOptions {
  /** Receives the processed share, from 0 to 1, after each batch. */
  onProgress?: (progress: number) => void;
  /** Aborting rejects with an `AbortError` before the next batch. */
  signal?: AbortSignal;
}

interface BatchOptions extends ProgressOptions {
  /** The number of items that take about one frame to process. */
  batchSize: number;
}

/** Uses a timer, because a resolved promise would run before rendering and input. */
export function yieldToUi(signal?: AbortSignal): Promise<void> {
  return delay(0, { signal });
}

/** Processes `items` in order, and yields to the UI between batches. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
  { batchSize, onProgress, signal }: BatchOptions,
): Promise<void> {
  let processedCount = 0;
  for (const batch of chunk(items, batchSize)) {
    if (processedCount > 0) await yieldToUi(signal);
    for (const item of batch) processItem(item);
    processedCount += batch.length;
    onProgress?.(processedCount / items.length);
  }
}
