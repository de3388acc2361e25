import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/Card';
import { Badge } from '@/components/feedback/Badge';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Figure } from '@/components/figures/Figure';
import { getSavingsColor } from '@/components/figures/getSavingsColor';
import { MAX_PAYBACK_YEARS } from '@/domain/entities/scenario';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';

import type { InsightsProps } from './calculateInsights';
import { SavingsNotes } from './SavingsNotes';

interface PaybackCardProps extends InsightsProps {
  /** The savings are incomplete, so a break-even date would be too late. */
  isBackfilling: boolean;
}

export function PaybackCard({
  site,
  insights,
  isBackfilling,
}: PaybackCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatMonthYear, formatPercent } = useFormatters();
  const { savings, roiPct, timeline } = insights;
  const isPaidOff = roiPct !== null && roiPct >= 100;
  const cost = formatMoney(site.systemCost, site.currency, 0);

  function describeBreakEven(): string {
    if (isBackfilling) return t('insights.payback.pending');
    if (timeline.breakEvenMonth === null)
      return t('insights.payback.never', { years: MAX_PAYBACK_YEARS });
    return t(`insights.payback.${isPaidOff ? 'past' : 'future'}`, {
      month: formatMonthYear(timeline.breakEvenMonth),
    });
  }

  return (
    <Card>
      <View style={styles.row}>
        <Figure
          size={36}
          color={getSavingsColor(savings)}
          label={t('insights.payback.savedSince', {
            month: formatMonthYear(timeline.firstMonth),
          })}
          value={formatMoney(savings, site.currency)}
        />
        {roiPct !== null && !isBackfilling && (
          <Badge
            tone="success"
            icon={isPaidOff ? 'check-circle' : undefined}
            // Rounding to the nearest would show 100% before the system is paid off.
            label={t('insights.payback.paidBack', {
              percent: formatPercent(Math.trunc(roiPct)),
            })}
          />
        )}
      </View>
      {roiPct === null ? (
        <>
          <AppText variant="caption">{t('insights.payback.noCost')}</AppText>
          <PillButton
            variant="tonal"
            size="small"
            label={t('insights.payback.addCost')}
            onPress={() =>
              navigation.navigate('SiteSetup', { siteId: site.id })
            }
          />
        </>
      ) : (
        <View style={styles.progress}>
          <ProgressBar
            label={t('insights.payback.progress', { cost })}
            progressPct={roiPct}
            color="battery"
          />
          <View style={styles.captionRow}>
            <AppText variant="caption" style={styles.breakEven}>
              {describeBreakEven()}
            </AppText>
            <AppText aria-hidden variant="caption">
              {cost}
            </AppText>
          </View>
        </View>
      )}
      <SavingsNotes
        site={site}
        insights={insights}
        isBackfilling={isBackfilling}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  progress: { gap: SPACING.sm },
  // The cost labels the end of the bar, so a long sentence wraps below it.
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  breakEven: { flexGrow: 1, maxWidth: '100%' },
});
