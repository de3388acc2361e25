import type { Database } from '@/database/createDatabase';
import { decodeDailyTotal } from '@/database/dailyTotalRow';
import type { AppThunk } from '@/store';
import { updateNotifications } from '@/workflows/alerts/updateNotifications';
import type { ProgressOptions } from '@/workflows/processInBatches';
import { eraseUnreadableData } from '@/workflows/storage/eraseUnreadableData';
import { replaceAllData } from '@/workflows/storage/replaceAllData';

import { createRestoredState } from './backupEntities';
import type { Backup, SeriesRecord } from './backupFormat';
import { processRecords } from './processRecords';

function writeRecord(database: Database, record: SeriesRecord): void {
  switch (record.type) {
    case 'dailyTotals':
      database.upsertDailyTotals(
        record.siteId,
        record.rows.map(decodeDailyTotal),
      );
      break;
    case 'readings':
      database.writeReadingDay(record.siteId, record.date, {
        start: record.start,
        rows: record.rows,
      });
      break;
    case 'prices':
      database.writePriceDay(record.zone, record.date, record.runs);
      break;
  }
}

/**
 * Replaces all data with `backup`, and deletes all secrets. After a rejection
 * readable data is unchanged; a storage that cannot be opened is erased first.
 */
export function restoreBackup(
  { entities, series }: Backup,
  options: ProgressOptions = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { random }) => {
    await dispatch(eraseUnreadableData());
    await dispatch(
      replaceAllData(
        createRestoredState(entities, getState(), random),
        database =>
          processRecords(
            series,
            record => writeRecord(database, record),
            options,
          ),
      ),
    );
    await dispatch(updateNotifications());
  };
}
