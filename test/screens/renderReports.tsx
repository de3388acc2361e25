import type { DateRange } from '@/domain/entities/primitives';
import { ReportEditor } from '@/views/reports/ReportEditor';
import { buildDailyTotal, buildReading, buildSite } from '@test/builders';
import type { TestStoreOptions } from '@test/stores/createTestStore';

import { renderWithProviders } from './renderWithProviders';

/** 20 May has only a daily total; 14 June also has a reading. */
export function renderReports({
  range,
  ...options
}: TestStoreOptions & { range?: DateRange } = {}) {
  return renderWithProviders(<ReportEditor initialRange={range} />, {
    sites: [buildSite()],
    dailyTotals: [
      buildDailyTotal({ date: '2026-05-20', productionKwh: 35 }),
      buildDailyTotal({ date: '2026-06-14', productionKwh: 20 }),
    ],
    readings: [buildReading({ ts: '2026-06-14T10:00:00.000Z' })],
    ...options,
  });
}
