import { clamp } from 'es-toolkit/math/clamp';
import { round } from 'es-toolkit/math/round';

import { getCompassPoint } from '@/translations/compassPoint';
import type { Localization } from '@/translations/localization';
import { getSavingsLabelKey } from '@/workflows/reports/getSavingsLabelKey';
import type { Report } from '@/workflows/reports/loadReport';

import { renderFigure, renderQuantity, renderSection } from './elements';
import type { Content, Markup } from './markup';
import { markup } from './markup';
import { renderPriceBasis } from './priceBasis';

const MAX_AMOUNT_WITH_DECIMALS = 100_000;

const EXPLAINED_FIGURES = [
  'forecast',
  'performance',
  'selfConsumption',
  'selfSufficiency',
] as const;

function renderMoney(
  { site, totals }: Report,
  { t, formatters }: Localization,
): Markup {
  const digitCount = totals.savings < MAX_AMOUNT_WITH_DECIMALS ? 2 : 0;
  const formatAmount = (amount: number | null) =>
    formatters.formatMoney(amount, site.currency, digitCount);
  // Rounding first makes the printed parts add up to the printed savings.
  const avoidedCost =
    round(totals.savings, digitCount) - round(totals.feedInIncome, digitCount);
  const figures = [
    renderFigure(
      t(getSavingsLabelKey(totals)),
      markup`<span class="saved">${formatAmount(totals.savings)}</span>`,
    ),
    renderFigure(t('reports.figures.avoidedCost'), formatAmount(avoidedCost)),
    renderFigure(
      t('reports.figures.feedInIncome'),
      formatAmount(totals.feedInIncome),
    ),
    renderFigure(t('reports.figures.gridCost'), formatAmount(totals.gridCost)),
  ];
  return renderSection(
    t('reports.document.money'),
    markup`<dl class="figures card">${figures}</dl>`,
  );
}

function renderRoi(
  { site, roi }: Report,
  { t, formatters }: Localization,
): Content {
  if (roi.roiPct === null) return null;

  const { formatDateRange, formatMoney, formatPercent } = formatters;
  // Truncating shows 100% only once the system is paid off.
  const percent = formatPercent(Math.trunc(roi.roiPct));
  return renderSection(
    t('reports.document.roi'),
    markup`
      <div class="card">
        <div class="row saved">
          <p class="amount">${formatMoney(roi.savings, site.currency)}</p>
          <p class="badge">${t('reports.document.paidBack', { percent })}</p>
        </div>
        <div class="track"><div style="width: ${clamp(roi.roiPct, 0, 100)}%"></div></div>
        <div class="row">
          <small>${t('reports.figures.saved')} · ${formatDateRange(roi.range)}</small>
          <small>${t('siteForm.systemCost')} · ${formatMoney(site.systemCost, site.currency)}</small>
        </div>
      </div>`,
  );
}

function renderSiteDetails(
  { site }: Report,
  { t, formatters }: Localization,
): Markup {
  const { formatDate, formatDecimal, formatDegrees } = formatters;
  const compassPoint = t(
    `common.compass.long.${getCompassPoint(site.azimuthDeg)}`,
  );
  const figures = [
    renderFigure(
      t('siteForm.capacity'),
      renderQuantity({ value: formatDecimal(site.capacityKwp), unit: 'kWp' }),
    ),
    renderFigure(t('siteForm.tilt'), formatDegrees(site.tiltDeg)),
    renderFigure(
      t('siteForm.direction'),
      renderQuantity({
        value: formatDegrees(site.azimuthDeg),
        unit: compassPoint,
      }),
    ),
    renderFigure(
      t('siteForm.installDate'),
      formatDate(site.installDate, 'short'),
    ),
    renderFigure(t('siteForm.lat'), formatDegrees(site.lat, 2)),
    renderFigure(t('siteForm.lon'), formatDegrees(site.lon, 2)),
    renderFigure(t('siteForm.timeZone'), site.timeZone.replaceAll('_', ' ')),
  ];
  return renderSection(
    t('siteForm.editTitle'),
    markup`<dl class="figures card details">${figures}</dl>`,
  );
}

function renderNotes({ t }: Localization): Markup {
  const notes = EXPLAINED_FIGURES.map(
    name =>
      markup`<dt>${t(`reports.figures.${name}`)}</dt><dd>${t(`reports.document.notes.${name}`)}</dd>`,
  );
  return renderSection(
    t('reports.document.notes.title'),
    markup`
      <dl class="notes">
        ${notes}
        <dt>${t('charts.noData')}</dt><dd>${t('reports.document.notes.noData')}</dd>
      </dl>`,
  );
}

export function renderFinancePages(
  report: Report,
  localization: Localization,
): Content[] {
  const priceBasis = renderPriceBasis(report, localization);
  const financePage = [
    renderMoney(report, localization),
    priceBasis.section,
    renderRoi(report, localization),
    renderSiteDetails(report, localization),
    renderNotes(localization),
  ];
  return [financePage, ...priceBasis.pages];
}
