import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Figure } from '@/components/figures/Figure';
import { fitsInColumns } from '@/components/figures/figureLayout';
import { FigureList } from '@/components/figures/FigureList';
import type { IsoDate } from '@/domain/entities/primitives';
import type { EnergyBreakdown } from '@/domain/history/energyBreakdown';
import { useFormatters } from '@/hooks/useFormatters';

import { BatteryNote } from './BatteryNote';
import { DailyTotalBar } from './chart/DailyTotalBar';
import { DateChart } from './chart/DateChart';
import { HourChart } from './chart/HourChart';
import type { HistoryData } from './historyData';

/** The totals use the first of these sizes that fits, otherwise 18. */
const TOTAL_SIZES = [28, 22] as const;

interface EnergyCardProps {
  history: HistoryData;
  onBarPress?: (date: IsoDate) => void;
}

function PeriodChart({ history, onBarPress }: EnergyCardProps) {
  const { period, energy, dateBuckets, hourBuckets } = history;
  if (period.unit !== 'day')
    return (
      <DateChart
        period={period}
        buckets={dateBuckets}
        onBarPress={onBarPress}
      />
    );
  if (hourBuckets.length === 0) return <DailyTotalBar energy={energy} />;
  return <HourChart period={period} buckets={hourBuckets} />;
}

function EnergyLegend({ energy }: { energy: EnergyBreakdown }) {
  const { t } = useTranslation();
  const { formatEnergyParts } = useFormatters();
  if (energy.selfSuppliedKwh === null && energy.importKwh === null) {
    return <AppText variant="caption">{t('dashboard.ratios.noMeter')}</AppText>;
  }

  return (
    <FigureList
      size={18}
      figures={[
        {
          label: t('history.selfUsed'),
          swatchColor: 'selfSupplied',
          ...formatEnergyParts(energy.selfSuppliedKwh),
        },
        {
          label: t('dashboard.ratios.exported'),
          swatchColor: 'export',
          ...formatEnergyParts(energy.exportKwh),
        },
        {
          label: t('dashboard.ratios.imported'),
          swatchColor: 'import',
          ...formatEnergyParts(energy.importKwh),
        },
      ]}
    />
  );
}

export function EnergyCard({ history, onBarPress }: EnergyCardProps) {
  const { energy } = history;
  const { t } = useTranslation();
  const { formatEnergyParts } = useFormatters();
  const { width } = useWindowDimensions();
  const production = {
    label: t('history.produced'),
    ...formatEnergyParts(energy.productionKwh),
  };
  const consumption = {
    label: t('history.consumed'),
    ...formatEnergyParts(energy.consumptionKwh),
  };
  // The columns have equal widths, and a larger font scale stacks them.
  const longerTotal =
    production.value.length > consumption.value.length
      ? production
      : consumption;
  const size =
    TOTAL_SIZES.find(candidate =>
      fitsInColumns([longerTotal, longerTotal], candidate, {
        width,
        fontScale: 1,
      }),
    ) ?? 18;

  return (
    <Card>
      <Columns>
        <Figure size={size} {...production} />
        {energy.consumptionKwh !== null && (
          <Figure size={size} {...consumption} />
        )}
      </Columns>
      <PeriodChart history={history} onBarPress={onBarPress} />
      <Divider bold />
      <EnergyLegend energy={energy} />
      {energy.selfSuppliedKwh !== null && <BatteryNote />}
    </Card>
  );
}
