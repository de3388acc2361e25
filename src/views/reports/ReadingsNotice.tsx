import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { AppText } from '@/components/AppText';
import { useFormatters } from '@/hooks/useFormatters';

import type { RangeSummary } from './rangeSummary';

/** Smaller than a `Notice`, because the footer does not scroll. */
function FooterNote({ title, body }: { title: string; body: string }) {
  useAnnouncement(`${title}\n${body}`);

  return (
    <View accessible>
      <AppText variant="captionStrong" align="center">
        {title}
      </AppText>
      <AppText variant="caption" align="center">
        {body}
      </AppText>
    </View>
  );
}

/** Renders nothing when the readings start on the range's first recorded day. */
export function ReadingsNotice({ summary }: { summary: RangeSummary }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { firstReadingDate, hasEarlierTotals } = summary;

  if (firstReadingDate === null) {
    return (
      <FooterNote
        title={t('reports.csv.unavailableTitle')}
        body={t('reports.csv.unavailableBody')}
      />
    );
  }
  if (!hasEarlierTotals) return null;

  const date = formatDate(firstReadingDate, 'short');
  return (
    <FooterNote
      title={t('reports.csv.partialTitle', { date })}
      body={t('reports.csv.partialBody')}
    />
  );
}
