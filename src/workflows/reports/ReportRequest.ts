import type { DateRange } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';

export type ReportFormat = 'pdf' | 'csv';

export interface ReportRequest {
  site: Site;
  /** Lies between the site's install date and today. */
  range: DateRange;
  /** Receives the completed share, from 0 to 1. */
  onProgress?: (progress: number) => void;
  /** Aborting rejects with an `AbortError` before the next batch. */
  signal?: AbortSignal;
}
