import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BarChart } from '@/components/charts/BarChart';
import { CaptionedChart } from '@/components/charts/CaptionedChart';
import { Icon } from '@/components/Icon';
import { MAX_PAYBACK_YEARS } from '@/domain/entities/scenario';
import type { UpgradeEstimate } from '@/domain/simulator/simulateUpgrade';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';

const DEFAULT_YEAR_COUNT = 20;
const PLOT_HEIGHT = 96;

interface CashFlowChartProps {
  estimate: UpgradeEstimate;
  currency: string;
}

/** The payback year replaces the labels that it would overlap. */
function listLabelYears(
  yearCount: number,
  paybackYears: number | null,
): number[] {
  const years = [1, 5, 10, 15, 20, 25, 30].filter(year => year <= yearCount);
  if (!paybackYears) return years;
  return [
    ...years.filter(year => Math.abs(year - paybackYears) > 2),
    paybackYears,
  ];
}

function getBalanceColor(balance: number) {
  return balance < 0 ? 'outline' : 'battery';
}

export function CashFlowChart({ estimate, currency }: CashFlowChartProps) {
  const { t } = useTranslation();
  const { formatMoney, formatAxisNumber, getCurrencySymbol } = useFormatters();
  const [chartHeight, setChartHeight] = useState(PLOT_HEIGHT);
  const { paybackYears } = estimate;
  const yearCount =
    paybackYears !== null && paybackYears <= DEFAULT_YEAR_COUNT
      ? DEFAULT_YEAR_COUNT
      : MAX_PAYBACK_YEARS;
  const balances = estimate.balances.slice(1, yearCount + 1);
  const formatBalance = (index: number) =>
    formatMoney(balances[index] ?? null, currency, 0);

  if (balances.every(balance => balance === 0)) {
    // The placeholder keeps the chart's height, so the sliders below do not move.
    const heightStyle = { minHeight: chartHeight };
    return (
      <View style={[styles.placeholder, heightStyle]}>
        <Icon name="tune-variant" size={32} color="onSurfaceVariant" />
        <AppText color="onSurfaceVariant" align="center">
          {t('simulator.chart.empty')}
        </AppText>
      </View>
    );
  }

  return (
    <View
      testID="cash-flow-chart"
      onLayout={event => setChartHeight(event.nativeEvent.layout.height)}
    >
      <CaptionedChart
        caption={t('simulator.chart.balance')}
        unit={getCurrencySymbol(currency)}
      >
        <BarChart
          height={PLOT_HEIGHT}
          summary={t('simulator.chart.summary', {
            first: formatBalance(0),
            last: formatBalance(yearCount - 1),
            year: yearCount,
          })}
          bars={balances.map(value => ({
            segments: [
              {
                value,
                color: getBalanceColor(value),
                opacity: value < 0 ? 0.5 : 1,
              },
            ],
          }))}
          xLabels={listLabelYears(yearCount, paybackYears).map(year => ({
            x: year - 1,
            text: String(year),
          }))}
          formatYLabel={value =>
            (value > 0 ? '+' : '') + formatAxisNumber(value)
          }
          describeBar={index => ({
            title: t('simulator.year', { year: index + 1 }),
            rows: [
              {
                label: t('simulator.chart.balance'),
                value: formatBalance(index),
                color: getBalanceColor(balances[index] ?? 0),
              },
            ],
          })}
        />
      </CaptionedChart>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
