import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { useFormatters } from '@/hooks/useFormatters';

import type { RangeSummary } from './rangeSummary';

/** Renders nothing when the readings start on the range's first recorded day. */
export function ReadingsNotice({ summary }: { summary: RangeSummary }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { firstReadingDate, hasEarlierTotals } = summary;

  if (firstReadingDate === null) {
    return (
      <Notice
        title={t('reports.csv.unavailableTitle')}
        body={t('reports.csv.unavailableBody')}
      />
    );
  }
  if (!hasEarlierTotals) return null;

  const date = formatDate(firstReadingDate, 'short');
  return (
    <Notice
      title={t('reports.csv.partialTitle', { date })}
      body={t('reports.csv.partialBody')}
    />
  );
}
