import { useTranslation } from 'react-i18next';

import type { ChartDetail } from '@/components/charts/chartTypes';
import { useFormatters } from '@/hooks/useFormatters';

/** Returns a function that lists the tooltip rows of a day or a month. */
export function useComparisonRows() {
  const { t } = useTranslation();
  const { formatEnergy } = useFormatters();

  return (energy: {
    productionKwh: number | null;
    forecastKwh: number | null;
  }): ChartDetail['rows'] => [
    {
      label: t('insights.produced'),
      value: formatEnergy(energy.productionKwh),
      color: 'production',
    },
    {
      label: t('insights.forecast'),
      value: formatEnergy(energy.forecastKwh),
      color: 'onSurfaceVariant',
    },
  ];
}
