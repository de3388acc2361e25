import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Tariff } from '@/domain/entities/site';
import { listTariffPeriods } from '@/domain/tariff/tariffHistory';
import { formatTariff } from '@/translations/formatTariff';
import type { Localization } from '@/translations/localization';
import type { Report } from '@/workflows/reports/loadReport';

import {
  renderNote,
  renderSection,
  renderTable,
  renderTableRow,
} from './elements';
import type { Content } from './markup';
import { markup } from './markup';

const MAX_INLINE_TARIFF_COUNT = 3;
const TARIFFS_PER_PAGE = 14;

function renderImportPrice(
  tariff: Tariff,
  currency: string,
  localization: Localization,
): Content {
  const { t, formatters } = localization;
  const summary = formatTariff(tariff, currency, localization);
  if (tariff.priceZone === null) return summary;

  const terms = t('reports.document.marketTerms', {
    surcharge: formatters.formatPrice(tariff.surchargePerKwh, currency),
    vat: formatters.formatPercent(
      tariff.vatPct,
      Number.isInteger(tariff.vatPct) ? 0 : 1,
    ),
    price: formatters.formatPrice(tariff.fixedTariff, currency),
  });
  const exchangeRate =
    tariff.exchangeRate !== 1 &&
    ` · ${t('tariff.exchangeRate')} ${formatters.formatDecimal(tariff.exchangeRate)}`;
  return markup`${summary}${exchangeRate}<br><small>${terms}</small>`;
}

function renderPriceNotes(
  { site, totals, fallbackDays }: Report,
  { t, formatters }: Localization,
): Content {
  const notes = [
    fallbackDays.length > 0 &&
      t('reports.document.fallbackDays', {
        count: fallbackDays.length,
        amount: formatters.formatMoney(
          sumBy(fallbackDays, day => day.savings),
          site.currency,
        ),
      }),
    totals.hasEstimatedSavings &&
      t('reports.document.estimated', {
        percent: formatters.formatPercent(site.assumedSelfConsumptionPct),
      }),
  ];
  return notes.map(note => note && renderNote(note));
}

/** A few tariffs are a `section` of the finance page; more get their own `pages`. */
export function renderPriceBasis(
  report: Report,
  localization: Localization,
): { section: Content; pages: Content[] } {
  const { t, formatters } = localization;
  const { currency } = report.site;
  const headings = [
    t('reports.period'),
    t('tariff.fixedTariff.fixed'),
    t('tariff.feedInTariff'),
  ];
  const rows = listTariffPeriods(report.site, report.range).map(
    ({ dateRange, tariff }) =>
      renderTableRow([
        formatters.formatDateRange(dateRange),
        renderImportPrice(tariff, currency, localization),
        formatters.formatPrice(tariff.feedInTariff, currency),
      ]),
  );
  const sections = chunk(rows, TARIFFS_PER_PAGE).map((pageRows, index, pages) =>
    renderSection(t('reports.document.priceBasis'), [
      renderTable(headings, pageRows, 'tariffs'),
      index === pages.length - 1 && renderPriceNotes(report, localization),
    ]),
  );

  return rows.length > MAX_INLINE_TARIFF_COUNT
    ? { section: null, pages: sections }
    : { section: sections, pages: [] };
}
