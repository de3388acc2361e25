import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Badge } from '@/components/feedback/Badge';
import { Figure } from '@/components/figures/Figure';
import { getSavingsColor } from '@/components/figures/getSavingsColor';
import { useFormatters } from '@/hooks/useFormatters';
import { getSavingsLabelKey } from '@/workflows/reports/getSavingsLabelKey';

import { FormatRow } from './FormatRow';
import type { RangeSummary } from './rangeSummary';

interface SummaryCardProps {
  summary: RangeSummary;
  currency: string;
}

/** The totals of the selected range and a description of each export format. */
export function SummaryCard({ summary, currency }: SummaryCardProps) {
  const { t } = useTranslation();
  const { formatEnergyParts, formatMoney } = useFormatters();
  const { totals, missingDayCount } = summary;

  return (
    <Card>
      <Columns minColumnWidth={140}>
        <Figure
          label={t('reports.figures.produced')}
          size={28}
          {...formatEnergyParts(totals.productionKwh)}
        />
        <Figure
          label={t(getSavingsLabelKey(totals))}
          size={28}
          color={getSavingsColor(totals.savings)}
          value={formatMoney(totals.savings, currency)}
        />
      </Columns>
      {missingDayCount > 0 && (
        <View style={styles.badgeRow}>
          <Badge
            tone="warning"
            icon="calendar-remove-outline"
            label={t('history.missing.title', { count: missingDayCount })}
          />
        </View>
      )}
      <Divider bold />
      <FormatRow format="pdf" />
      <FormatRow format="csv" />
    </Card>
  );
}

const styles = StyleSheet.create({
  badgeRow: { flexDirection: 'row' },
});
