import type { DateRange } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import type { ProgressOptions } from '@/workflows/processInBatches';

export type ReportFormat = 'pdf' | 'csv';

export interface ReportRequest extends ProgressOptions {
  site: Site;
  /** Lies between the site's install date and today. */
  range: DateRange;
}
