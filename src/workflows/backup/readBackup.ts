import { z } from 'zod';

import { logError } from '@/log';
import type { PickedFile } from '@/services';
import type { ProgressOptions } from '@/workflows/processInBatches';

import { BackupError } from './BackupError';
import type { Backup, SeriesRecord } from './backupFormat';
import { APP_ID, BACKUP_VERSION, MAX_BACKUP_BYTES } from './backupFormat';
import { createSeriesParser } from './createSeriesParser';
import { parseBackupDocument } from './parseBackupDocument';
import { processRecords } from './processRecords';

type BackupFile = Pick<PickedFile, 'sizeBytes' | 'readText'>;

const APP_FIELD_PATTERN = new RegExp(`"app"\\s*:\\s*"${APP_ID}"`);
const MAX_APP_VERSION_LENGTH = 32;

/** The fields that every format version has. */
const headerSchema = z.object({
  app: z.literal(APP_ID),
  version: z.number().optional().catch(undefined),
  appVersion: z.string().max(MAX_APP_VERSION_LENGTH).catch('?'),
});

async function readFileText(file: BackupFile): Promise<string> {
  if (file.sizeBytes > MAX_BACKUP_BYTES)
    throw new BackupError({ kind: 'too_large' });
  try {
    // Trimming also removes a byte order mark.
    return (await file.readText()).trim();
  } catch (error) {
    logError('Reading the picked file failed', error);
    throw new BackupError({ kind: 'unreadable' });
  }
}

function parseJson(text: string): unknown {
  if (text === '') throw new BackupError({ kind: 'empty' });
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError({
      kind: APP_FIELD_PATTERN.test(text) ? 'truncated' : 'foreign',
    });
  }
}

function checkHeader(input: unknown): void {
  const { data: header } = headerSchema.safeParse(input);
  if (!header) throw new BackupError({ kind: 'foreign' });

  const { version, appVersion } = header;
  if (version !== undefined && version !== BACKUP_VERSION) {
    throw new BackupError({ kind: 'unsupported_version', appVersion });
  }
}

/** Validates the whole file and stores nothing. Rejects with a `BackupError`. */
export async function readBackup(
  file: BackupFile,
  options: ProgressOptions = {},
): Promise<Backup> {
  const input = parseJson(await readFileText(file));
  checkHeader(input);
  const { exportedAt, payload } = parseBackupDocument(input);
  const { series: records, ...entities } = payload;

  const parseRecord = createSeriesParser(entities.sites);
  const series: SeriesRecord[] = [];
  await processRecords(
    records,
    record => series.push(parseRecord(record)),
    options,
  );
  return { exportedAt, entities, series };
}
