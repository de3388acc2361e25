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

/** Renders nothing when every recorded day has readings. */
export function ReadingsNotice({ summary }: { summary: RangeSummary }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { firstReadingDate, hasEarlierTotals, hasReadingGap } = summary;

  if (firstReadingDate === null) {
    return (
      <FooterNote
        title={t('reports.csv.unavailableTitle')}
        body={t('reports.csv.unavailableBody')}
      />
    );
  }
  if (hasReadingGap) {
    return (
      <FooterNote
        title={t('reports.csv.gapTitle')}
        body={t('reports.csv.gapBody')}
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
