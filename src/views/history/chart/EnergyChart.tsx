import { maxBy } from 'es-toolkit/array/maxBy';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { CaptionedChart } from '@/components/charts/CaptionedChart';
import type {
  AxisLabel,
  ChartBar,
  ChartDetail,
} from '@/components/charts/chartTypes';
import type { EnergyBreakdown } from '@/domain/history/energyBreakdown';
import type { EnergyBucket } from '@/domain/history/energyBuckets';
import type { Period } from '@/domain/history/period';
import { useFormatters } from '@/hooks/useFormatters';
import { usePeriodTitle } from '@/hooks/usePeriodTitle';

const CHART_HEIGHT = 188;
const TICK_COUNT = 4;

const BAR_UNITS = {
  day: 'hour',
  week: 'day',
  month: 'day',
  year: 'month',
} as const;

/** Production and consumption span several segments, so they have no colour. */
const TOOLTIP_ROWS = [
  { field: 'productionKwh', labelKey: 'history.produced', color: undefined },
  { field: 'consumptionKwh', labelKey: 'history.consumed', color: undefined },
  {
    field: 'selfSuppliedKwh',
    labelKey: 'history.selfUsed',
    color: 'selfSupplied',
  },
  {
    field: 'exportKwh',
    labelKey: 'dashboard.ratios.exported',
    color: 'export',
  },
  {
    field: 'importKwh',
    labelKey: 'dashboard.ratios.imported',
    color: 'import',
  },
] as const;

interface EnergyColumn extends EnergyBucket {
  title: string;
  onPress?: () => void;
}

interface EnergyChartProps {
  period: Period;
  columns: EnergyColumn[];
  xLabels: AxisLabel[];
}

/** Production (self-supply plus export) is the positive bar, import the negative one. */
export function EnergyChart({ period, columns, xLabels }: EnergyChartProps) {
  const { t } = useTranslation();
  const { convertEnergy, energyUnit, formatAxisNumber, formatEnergy } =
    useFormatters();
  const periodTitle = usePeriodTitle(period);
  const peakColumn = maxBy(
    columns,
    ({ energy }) => energy?.productionKwh ?? -1,
  );

  function listSegments(energy: EnergyBreakdown): ChartBar['segments'] {
    return [
      {
        value: convertEnergy(energy.selfSuppliedKwh ?? 0),
        color: 'selfSupplied',
      },
      { value: convertEnergy(energy.exportKwh ?? 0), color: 'export' },
      { value: convertEnergy(energy.unmeteredKwh), color: 'production' },
      { value: -convertEnergy(energy.importKwh ?? 0), color: 'import' },
    ];
  }

  function describeBar(index: number): ChartDetail {
    const column = columns[index];
    const rows = TOOLTIP_ROWS.flatMap(({ field, labelKey, color }) => {
      const energyKwh = column?.energy?.[field] ?? null;
      return energyKwh === null
        ? []
        : { label: t(labelKey), value: formatEnergy(energyKwh), color };
    });
    return { title: column?.title ?? '', rows };
  }

  return (
    <CaptionedChart
      caption={t(
        period.unit === 'day'
          ? 'history.chart.holdHint'
          : 'history.chart.tapHint',
      )}
      unit={t(`history.chart.unitPer.${BAR_UNITS[period.unit]}`, {
        unit: energyUnit,
      })}
    >
      <BarChart
        summary={t('history.chart.summary', {
          period: periodTitle,
          peak: peakColumn?.title,
          energy: formatEnergy(peakColumn?.energy?.productionKwh ?? null),
        })}
        bars={columns.map(({ energy, isMissing, onPress }) => ({
          segments: energy ? listSegments(energy) : [],
          isMissing,
          onPress,
        }))}
        describeBar={describeBar}
        xLabels={xLabels}
        formatYLabel={value => formatAxisNumber(Math.abs(value))}
        height={CHART_HEIGHT}
        approximateTickCount={TICK_COUNT}
        animationKey={periodTitle}
      />
    </CaptionedChart>
  );
}
