import type { ProgressOptions } from '@/workflows/processInBatches';
import { processInBatches } from '@/workflows/processInBatches';

const RECORDS_PER_BATCH = 24;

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
