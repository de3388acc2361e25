import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Figure } from '@/components/Figure';
import type { IsoDate } from '@/domain/entities/primitives';
import type { EnergyBreakdown } from '@/domain/history/energyBreakdown';
import { useFormatters } from '@/hooks/useFormatters';

import { DailyTotalBar } from './chart/DailyTotalBar';
import { DateChart } from './chart/DateChart';
import { HourChart } from './chart/HourChart';
import type { HistoryData } from './historyData';

const MIN_LEGEND_COLUMN_WIDTH = 76;

interface EnergyCardProps {
  history: HistoryData;
  onOpenBar?: (date: IsoDate) => void;
}

function PeriodChart({ history, onOpenBar }: EnergyCardProps) {
  const { period, energy, dateBuckets, hourBuckets } = history;
  if (period.unit !== 'day')
    return (
      <DateChart period={period} buckets={dateBuckets} onOpenBar={onOpenBar} />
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
    <Columns minColumnWidth={MIN_LEGEND_COLUMN_WIDTH}>
      <Figure
        label={t('history.selfUsed')}
        swatchColor="selfSupplied"
        size={18}
        {...formatEnergyParts(energy.selfSuppliedKwh)}
      />
      <Figure
        label={t('dashboard.ratios.exported')}
        swatchColor="export"
        size={18}
        {...formatEnergyParts(energy.exportKwh)}
      />
      <Figure
        label={t('dashboard.ratios.imported')}
        swatchColor="import"
        size={18}
        {...formatEnergyParts(energy.importKwh)}
      />
    </Columns>
  );
}

export function EnergyCard({ history, onOpenBar }: EnergyCardProps) {
  const { energy } = history;
  const { t } = useTranslation();
  const { formatEnergyParts } = useFormatters();

  return (
    <Card>
      <Columns>
        <Figure
          label={t('history.produced')}
          size={28}
          {...formatEnergyParts(energy.productionKwh)}
        />
        <Figure
          label={t('history.consumed')}
          size={28}
          {...formatEnergyParts(energy.consumptionKwh)}
        />
      </Columns>
      <PeriodChart history={history} onOpenBar={onOpenBar} />
      <Divider bold />
      <EnergyLegend energy={energy} />
    </Card>
  );
}
