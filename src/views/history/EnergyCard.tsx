import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Figure } from '@/components/figures/Figure';
import type { IsoDate } from '@/domain/entities/primitives';
import type { EnergyBreakdown } from '@/domain/history/energyBreakdown';
import { useFormatters } from '@/hooks/useFormatters';

import { BatteryNote } from './BatteryNote';
import { DailyTotalBar } from './chart/DailyTotalBar';
import { DateChart } from './chart/DateChart';
import { HourChart } from './chart/HourChart';
import type { HistoryData } from './historyData';

/** With a longer value, a unit would wrap on a 320-point screen. */
const MAX_SHORT_VALUE_LENGTH = 5;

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
    <Columns minColumnWidth="auto">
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

export function EnergyCard({ history, onBarPress }: EnergyCardProps) {
  const { energy } = history;
  const { t } = useTranslation();
  const { formatEnergyParts } = useFormatters();
  const production = formatEnergyParts(energy.productionKwh);
  const consumption = formatEnergyParts(energy.consumptionKwh);
  const valueLength = Math.max(
    production.value.length,
    consumption.value.length,
  );
  const size = valueLength > MAX_SHORT_VALUE_LENGTH ? 22 : 28;

  return (
    <Card>
      <Columns>
        <Figure label={t('history.produced')} size={size} {...production} />
        <Figure label={t('history.consumed')} size={size} {...consumption} />
      </Columns>
      <PeriodChart history={history} onBarPress={onBarPress} />
      <Divider bold />
      <EnergyLegend energy={energy} />
      {energy.selfSuppliedKwh !== null && <BatteryNote />}
    </Card>
  );
}
