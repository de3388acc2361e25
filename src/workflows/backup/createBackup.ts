import { toIsoDateTime } from '@/domain/time/isoDate';
import { getLocalDate } from '@/domain/time/localTime';
import { logError } from '@/log';
import type { ExportFile } from '@/services';
import { selectActiveSite, selectSites } from '@/slices/sites';
import type { AppThunk } from '@/store';
import type { ProgressOptions } from '@/workflows/processInBatches';
import { yieldToUi } from '@/workflows/processInBatches';
import { requireCurrentTotals } from '@/workflows/totals/recalculateTotals';
import { writeExportFile } from '@/workflows/writeExportFile';

import { selectBackupEntities } from './backupEntities';
import type { SeriesRecord } from './backupFormat';
import { APP_ID, BACKUP_VERSION } from './backupFormat';
import { createBackupWriter } from './createBackupWriter';
import { createSeriesParser } from './createSeriesParser';
import type { RecordReader } from './listRecordReaders';
import { listRecordReaders } from './listRecordReaders';
import { parseBackupDocument } from './parseBackupDocument';
import { processRecords } from './processRecords';

export interface CreatedBackup {
  uri: string;
  /** The number of corrupt database values, which the file omits. */
  skippedRecordCount: number;
}

/** Applies the checks of `readBackup` to all that it writes. Resolves with the number of skipped records. */
function writeBackup(
  file: Pick<ExportFile, 'appendText'>,
  options: ProgressOptions,
): AppThunk<Promise<number>> {
  return async (_dispatch, getState, { clock, database, device }) => {
    // The state, the keys and the snapshot are of one instant, whatever a sync writes later.
    const document = parseBackupDocument({
      app: APP_ID,
      version: BACKUP_VERSION,
      appVersion: device.getAppVersion(),
      exportedAt: toIsoDateTime(clock.getNowMs()),
      payload: { ...selectBackupEntities(getState()), series: [] },
    });
    const { sites } = document.payload;
    const recordReaders = listRecordReaders(database, sites);
    const parseRecord = createSeriesParser(sites);
    const writer = createBackupWriter(file, document);
    const snapshot = database.openSnapshot();
    let skippedRecordCount = 0;

    function readValidRecord(readRecord: RecordReader): SeriesRecord | null {
      const record = readRecord(snapshot.reader);
      try {
        return record && parseRecord(record);
      } catch (error) {
        logError('Omitting an invalid record from the backup', error);
        return null;
      }
    }

    function copyRecord(readRecord: RecordReader): void {
      const record = readValidRecord(readRecord);
      if (record) writer.appendRecord(record);
      else skippedRecordCount += 1;
    }

    try {
      await processRecords(recordReaders, copyRecord, options);
    } finally {
      snapshot.close();
    }
    writer.endDocument();
    return skippedRecordCount;
  };
}

/** Writes a backup to the export directory. After a rejection, no file remains. */
export function createBackup(
  options: ProgressOptions = {},
): AppThunk<Promise<CreatedBackup>> {
  return async (dispatch, getState, { clock, files }) => {
    // Until a site's edit is applied, its readings can lie outside their dates.
    for (const { id } of selectSites(getState())) {
      await dispatch(requireCurrentTotals(id));
    }
    await yieldToUi(options.signal);

    const timeZone = selectActiveSite(getState())?.timeZone ?? 'UTC';
    const fileName = `${APP_ID}-backup-${getLocalDate(clock.getNowMs(), timeZone)}.json`;
    let skippedRecordCount = 0;
    const uri = await writeExportFile(files, fileName, async file => {
      skippedRecordCount = await dispatch(writeBackup(file, options));
    });
    return { uri, skippedRecordCount };
  };
}
