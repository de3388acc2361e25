import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Badge } from '@/components/feedback/Badge';
import { Figure } from '@/components/figures/Figure';
import { getSavingsColor } from '@/components/figures/getSavingsColor';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useFormatters } from '@/hooks/useFormatters';
import { countMoneyDigits } from '@/translations/numberFormatters';

import type { HistoryData } from './historyData';

export function CostCard({ history }: { history: HistoryData }) {
  const { period, totals, meanPricePerKwh, fallbackDayCount } = history;
  const { t } = useTranslation();
  const { currency, assumedSelfConsumptionPct } = useActiveSite();
  const { formatMoney, formatPercent, formatPriceParts } = useFormatters();
  const digitCount = countMoneyDigits([
    totals.savings,
    totals.gridCost,
    totals.feedInIncome,
  ]);
  const usesFallback = fallbackDayCount > 0;
  const estimateNote = t('dashboard.today.estimated', {
    percent: formatPercent(assumedSelfConsumptionPct),
  });
  const savedFigure = {
    label: t('history.costs.saved'),
    value: formatMoney(totals.savings, currency, digitCount),
    color: getSavingsColor(totals.savings),
  };
  const feedInFigure = {
    label: t('history.costs.feedIn'),
    value: formatMoney(totals.feedInIncome, currency, digitCount),
  };

  return (
    <Card
      title={t('history.costs.title')}
      accessory={
        usesFallback && (
          <Badge icon="cash-clock" label={t('history.costs.fallback')} />
        )
      }
    >
      {totals.gridCost === null ? (
        <Columns isBottomAligned>
          <Figure {...savedFigure} />
          <Figure {...feedInFigure} />
        </Columns>
      ) : (
        <>
          <Columns isBottomAligned>
            <Figure {...savedFigure} />
            <Figure
              label={t('history.costs.gridCost')}
              value={formatMoney(totals.gridCost, currency, digitCount)}
            />
          </Columns>
          <Divider bold />
          <Columns isBottomAligned>
            <Figure size={18} {...feedInFigure} />
            <Figure
              label={t('history.costs.meanPrice')}
              size={18}
              {...formatPriceParts(meanPricePerKwh, currency)}
            />
          </Columns>
        </>
      )}
      {totals.hasEstimatedSavings && (
        <AppText variant="captionStrong">{estimateNote}</AppText>
      )}
      <AppText variant="caption">{t('history.costs.basis')}</AppText>
      {usesFallback && (
        <AppText variant="caption">
          {period.unit === 'day'
            ? t('history.costs.fallbackDay')
            : t('history.costs.fallbackDays', { count: fallbackDayCount })}
        </AppText>
      )}
    </Card>
  );
}
