import type { ExportFile } from '@/services';

import { BackupError } from './BackupError';
import type { BackupDocument, SeriesRecord } from './backupFormat';
import { MAX_BACKUP_BYTES } from './backupFormat';

/** Closes `series`, `payload` and the document. */
const DOCUMENT_END = ']}}';

/**
 * Writes `document`, whose `series` is empty, and then one record per line.
 * Throws a `BackupError` before the file would exceed `MAX_BACKUP_BYTES`.
 */
export function createBackupWriter(
  file: Pick<ExportFile, 'appendText'>,
  document: BackupDocument,
) {
  const encoder = new TextEncoder();
  let sizeBytes = 0;
  let separator = '';

  function appendText(text: string): void {
    sizeBytes += encoder.encode(text).length;
    if (sizeBytes > MAX_BACKUP_BYTES)
      throw new BackupError({ kind: 'too_large' });
    file.appendText(text);
  }

  appendText(JSON.stringify(document).slice(0, -DOCUMENT_END.length));

  return {
    appendRecord(record: SeriesRecord): void {
      appendText(`${separator}\n${JSON.stringify(record)}`);
      separator = ',';
    },
    endDocument: () => appendText(`\n${DOCUMENT_END}\n`),
  };
}
