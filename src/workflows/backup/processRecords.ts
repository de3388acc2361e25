import { processInBatches } from '@/workflows/processInBatches';

const RECORDS_PER_BATCH = 24;

export interface ProgressOptions {
  /** Receives the processed share, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

export function processRecords<Item>(
  records: Item[],
  processRecord: (record: Item) => void,
  options: ProgressOptions,
): Promise<void> {
  return processInBatches(records, processRecord, {
    ...options,
    batchSize: RECORDS_PER_BATCH,
  });
}
