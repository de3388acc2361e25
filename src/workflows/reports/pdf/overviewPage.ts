import type { Localization } from '@/translations/localization';
import { getSavingsLabelKey } from '@/workflows/reports/getSavingsLabelKey';
import type { Report } from '@/workflows/reports/loadReport';

import { renderCharts } from './chartSections';
import { renderFigure, renderQuantity } from './elements';
import type { Content, Markup } from './markup';
import { markup } from './markup';

function renderHeadlineFigures(
  { site, totals, totalRow }: Report,
  { t, formatters }: Localization,
): Content {
  const { formatEnergy, formatEnergyParts, formatMoney, formatPercentParts } =
    formatters;
  return [
    renderFigure(
      t('reports.figures.produced'),
      renderQuantity(formatEnergyParts(totals.productionKwh)),
      t('reports.figures.specificYield', {
        energy: formatEnergy(totals.productionKwh / site.capacityKwp),
      }),
    ),
    renderFigure(
      t(getSavingsLabelKey(totals)),
      formatMoney(totals.savings, site.currency),
    ),
    renderFigure(
      t('reports.figures.performance'),
      renderQuantity(formatPercentParts(totalRow.performancePct)),
      totalRow.performancePct !== null && t('reports.figures.ofForecast'),
    ),
  ];
}

function renderMeterFigures(
  { totals, totalRow }: Report,
  { t, formatters }: Localization,
): Content {
  const { formatEnergyParts, formatPercentParts } = formatters;
  const figures = [
    ['consumed', formatEnergyParts(totals.consumptionKwh)],
    [
      'selfSupplied',
      formatEnergyParts(totalRow.energy?.selfSuppliedKwh ?? null),
    ],
    ['exported', formatEnergyParts(totals.exportKwh)],
    ['imported', formatEnergyParts(totals.importKwh)],
    ['selfConsumption', formatPercentParts(totals.selfConsumptionPct)],
    ['selfSufficiency', formatPercentParts(totals.selfSufficiencyPct)],
  ] as const;
  return figures.map(([name, quantity]) =>
    renderFigure(t(`reports.figures.${name}`), renderQuantity(quantity)),
  );
}

function renderDayFigures(
  { statistics }: Report,
  { t, formatters }: Localization,
): Content {
  const { formatDate, formatEnergyParts } = formatters;
  const { averageKwh, bestDay, measuredDayCount } = statistics;
  if (bestDay === null || measuredDayCount < 2) return null;
  return [
    renderFigure(
      t('reports.figures.dailyAverage'),
      renderQuantity(formatEnergyParts(averageKwh)),
    ),
    renderFigure(
      t('reports.figures.bestDay', { date: formatDate(bestDay.date, 'short') }),
      renderQuantity(formatEnergyParts(bestDay.productionKwh)),
    ),
  ];
}

export function renderOverviewPage(
  report: Report,
  localization: Localization,
): Markup {
  const { t, formatters } = localization;
  const { missingDayCount } = report.statistics;
  const isMetered = report.totals.selfSuppliedKwh !== null;
  const figures = [
    isMetered && renderMeterFigures(report, localization),
    renderDayFigures(report, localization),
  ];
  const missingDaysNotice = markup`
    <section class="notice">
      <b>${t('history.missing.title', { count: missingDayCount })}</b><br>
      ${t('reports.document.notes.noData')}
    </section>`;

  return markup`
    <section>
      <h1>${report.site.name}</h1>
      <p class="subtitle">${t('reports.document.title')} · ${formatters.formatDateRange(report.range)}</p>
    </section>
    <section>
      <dl class="figures card hero">${renderHeadlineFigures(report, localization)}</dl>
      ${figures.some(Boolean) && markup`<dl class="figures card">${figures}</dl>`}
      ${!isMetered && markup`<p class="card">${t('dashboard.ratios.noMeter')}</p>`}
    </section>
    ${renderCharts(report, localization)}
    ${missingDayCount > 0 && missingDaysNotice}`;
}
