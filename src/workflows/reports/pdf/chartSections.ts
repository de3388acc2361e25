import type { EnergyBreakdown } from '@/domain/history/energyBreakdown';
import { getMonthNumber, getYear } from '@/domain/time/isoDate';
import { calendarScales, lightColors as colors } from '@/theme/colors';
import type { Localization } from '@/translations/localization';
import type { Report } from '@/workflows/reports/loadReport';

import type { Segment } from './barChart';
import { FORECAST_STROKE, renderBarChart, renderHatching } from './barChart';
import type { Content, Markup } from './markup';
import { markup } from './markup';

/** Lighter than the production token, so the forecast line stands out on it. */
const PRODUCTION_FILL = calendarScales.light[3].fill;

const MAX_LABEL_COUNT = 8;
/** Above this number of months, the x axis names only the years. */
const MAX_LABELLED_MONTH_COUNT = 24;

interface ChartOptions {
  title: string;
  height: number;
  legend: Content;
  listSegmentsKwh: (energy: EnergyBreakdown) => Segment[];
  forecastKwh?: number[];
}

function listAxisLabels(
  { site, table }: Report,
  { formatters }: Localization,
): (string | null)[] {
  const { resolution, rows } = table;
  if (resolution === 'month' && rows.length > MAX_LABELLED_MONTH_COUNT) {
    return rows.map(({ start }) =>
      getMonthNumber(start) === 1 ? String(getYear(start)) : null,
    );
  }

  const labelInterval = Math.ceil(rows.length / MAX_LABEL_COUNT);
  return rows.map(({ start }, index) => {
    if (index % labelInterval !== 0) return null;
    if (resolution === 'hour')
      return formatters.formatTime(start, site.timeZone);
    return resolution === 'day'
      ? formatters.formatDayMonth(start)
      : formatters.formatMonthYear(start, 'short');
  });
}

function renderLegendItem(label: string, symbol: Markup): Markup {
  return markup`<span><svg width="11" height="10">${symbol}</svg>${label}</span>`;
}

function renderSwatchItem(label: string, color: string): Markup {
  return renderLegendItem(
    label,
    markup`<rect width="10" height="10" rx="3" fill="${color}"/>`,
  );
}

function renderChartSection(
  report: Report,
  localization: Localization,
  { title, height, legend, listSegmentsKwh, forecastKwh }: ChartOptions,
): Markup {
  const { t, formatters } = localization;
  const { convertEnergy, energyUnit, formatAxisNumber } = formatters;
  const labels = listAxisLabels(report, localization);
  const bars = report.table.rows.map(({ energy, isMissing }, index) => ({
    segments: (energy ? listSegmentsKwh(energy) : []).map(
      ({ value, color }) => ({ value: convertEnergy(value), color }),
    ),
    isMissing,
    label: labels[index] ?? null,
  }));
  const missingItem =
    bars.some(bar => bar.isMissing) &&
    renderLegendItem(t('charts.noData'), renderHatching(10, 10));
  const chart = renderBarChart({
    title,
    height,
    bars,
    forecast: forecastKwh?.map(convertEnergy),
    formatTick: formatAxisNumber,
  });

  return markup`
    <section>
      <div class="row">
        <h2>${title} <small>${energyUnit}</small></h2>
        <small class="legend">${legend}${missingItem}</small>
      </div>
      ${chart}
    </section>`;
}

function listProductionSegments({ productionKwh }: EnergyBreakdown): Segment[] {
  return [{ value: productionKwh, color: PRODUCTION_FILL }];
}

function listBalanceSegments(energy: EnergyBreakdown): Segment[] {
  return [
    { value: energy.selfSuppliedKwh ?? 0, color: colors.selfSupplied },
    { value: energy.exportKwh ?? 0, color: colors.export },
    { value: energy.unmeteredKwh, color: PRODUCTION_FILL },
    { value: -(energy.importKwh ?? 0), color: colors.import },
  ];
}

/** Without a meter there is no energy balance, and production takes its space. */
export function renderCharts(
  report: Report,
  localization: Localization,
): Content {
  const { t } = localization;
  const isMetered = report.totals.selfSuppliedKwh !== null;

  return [
    renderChartSection(report, localization, {
      title: t('reports.document.production'),
      height: isMetered ? 170 : 320,
      legend: [
        renderSwatchItem(t('reports.figures.produced'), PRODUCTION_FILL),
        renderLegendItem(
          t('reports.figures.forecast'),
          markup`<path d="M0 5H11" ${FORECAST_STROKE}/>`,
        ),
      ],
      listSegmentsKwh: listProductionSegments,
      forecastKwh: report.table.rows.map(row => row.forecastKwh),
    }),
    isMetered &&
      renderChartSection(report, localization, {
        title: t('reports.document.balance'),
        height: 190,
        legend: [
          renderSwatchItem(
            t('reports.figures.selfSupplied'),
            colors.selfSupplied,
          ),
          renderSwatchItem(t('reports.figures.exported'), colors.export),
          renderSwatchItem(t('reports.figures.imported'), colors.import),
        ],
        listSegmentsKwh: listBalanceSegments,
      }),
  ];
}
