import { useTranslation } from 'react-i18next';

import type { FigureProps } from '@/components/figures/Figure';
import { getSavingsColor } from '@/components/figures/getSavingsColor';
import { StatTiles } from '@/components/figures/StatTiles';
import { isSavingsEstimated } from '@/domain/energy/money';
import { useFormatters } from '@/hooks/useFormatters';

import type { DashboardProps } from './useDashboard';

function useProductionFigure({ dashboard }: DashboardProps): FigureProps {
  const { total, comparison, forecastDayKwh } = dashboard;
  const { t } = useTranslation();
  const { formatEnergy, formatEnergyParts, formatPercent } = useFormatters();

  function getCaption() {
    if (!total) return t('dashboard.today.noReading');
    if (!comparison) {
      const energy = formatEnergy(forecastDayKwh);
      return t('dashboard.today.forecast', { energy });
    }

    const { actualKwh, expectedKwh } = comparison;
    const deviationPct = Math.round((actualKwh / expectedKwh - 1) * 100);
    if (deviationPct === 0) return t('dashboard.today.onForecast');
    const percent = formatPercent(Math.abs(deviationPct));
    return deviationPct > 0
      ? t('dashboard.today.aboveForecast', { percent })
      : t('dashboard.today.belowForecast', { percent });
  }

  return {
    label: t('dashboard.today.produced'),
    icon: 'white-balance-sunny',
    caption: getCaption(),
    ...formatEnergyParts(total?.productionKwh ?? null),
  };
}

function useSavingsFigure({
  dashboard: { total, site },
}: DashboardProps): FigureProps {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const savings = total?.savings ?? null;

  function getCaption() {
    if (!total) return t('dashboard.today.noReading');
    if (isSavingsEstimated(total)) {
      const percent = formatPercent(site.assumedSelfConsumptionPct);
      return t('dashboard.today.estimated', { percent });
    }
    const amount = formatMoney(total.feedInIncome, site.currency);
    const roundsToZero = amount === formatMoney(0, site.currency);
    return roundsToZero ? undefined : t('dashboard.today.feedIn', { amount });
  }

  return {
    label: t('dashboard.today.saved'),
    icon: 'piggy-bank-outline',
    iconColor: 'success',
    value: formatMoney(savings, site.currency),
    color: getSavingsColor(savings),
    caption: getCaption(),
  };
}

export function TodayTiles({ dashboard }: DashboardProps) {
  const production = useProductionFigure({ dashboard });
  const savings = useSavingsFigure({ dashboard });

  return <StatTiles figures={[production, savings]} />;
}
