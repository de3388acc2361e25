import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { getMonth } from '@/domain/time/isoDate';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';

import type { InsightsProps } from './calculateInsights';

/** Names every part of the savings total that is estimated or absent. */
export function SavingsNotes({
  site,
  insights,
  isBackfilling,
}: InsightsProps & { isBackfilling: boolean }) {
  const { t } = useTranslation();
  const { formatMoney, formatMonthYear, formatPercent } = useFormatters();
  const { fallbackSavings, hasEstimatedSavings, timeline } = insights;
  const startsAfterInstall =
    !isBackfilling && timeline.firstMonth > getMonth(site.installDate);
  const notes = compact([
    fallbackSavings !== 0 &&
      t('insights.notes.fixedTariff', {
        amount: formatMoney(fallbackSavings, site.currency),
      }),
    hasEstimatedSavings &&
      t('insights.notes.estimated', {
        percent: formatPercent(site.assumedSelfConsumptionPct),
      }),
    startsAfterInstall &&
      t('insights.notes.lateStart', {
        month: formatMonthYear(timeline.firstMonth),
      }),
  ]);
  if (notes.length === 0) return null;

  return (
    <>
      <Divider bold />
      {notes.map(note => (
        <View key={note} style={styles.note}>
          <Icon name="information-outline" size={16} color="onSurfaceVariant" />
          <AppText variant="caption" style={styles.text}>
            {note}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
