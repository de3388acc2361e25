import type { DateRange } from '@/domain/entities/primitives';

import type { ReportFormat } from './ReportRequest';

/** Letters, combining marks and digits of any script. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Keeps only the words of `siteName`, so the result is never a path. */
export function createReportFileName(
  siteName: string,
  { from, to }: DateRange,
  format: ReportFormat,
): string {
  const name = ['Sunvane', ...(siteName.match(WORD_PATTERN) ?? [])].join('-');
  const dates = from === to ? from : `${from}_${to}`;
  return `${name}_${dates}.${format}`;
}
