import { chunk } from 'es-toolkit/array/chunk';

import type { Localization } from '@/translations/localization';
import { getSavingsLabelKey } from '@/workflows/reports/getSavingsLabelKey';
import type { Report } from '@/workflows/reports/loadReport';
import type { ReportRow } from '@/workflows/reports/reportRows';

import {
  renderNote,
  renderSection,
  renderTable,
  renderTableRow,
} from './elements';
import type { Content } from './markup';
import { markup } from './markup';

/** A month of days and the total. */
const MAX_ROWS_PER_PAGE = 32;

const METER_COLUMNS = [
  ['consumed', 'consumptionKwh'],
  ['exported', 'exportKwh'],
  ['imported', 'importKwh'],
] as const;

interface Column {
  heading: string;
  unit: string;
  digitCount: number;
  getValue: (row: ReportRow) => number | null;
}

/** Omits the columns without any value, such as consumption without a meter. */
function listColumns(
  { site, table, totals }: Report,
  { t, formatters }: Localization,
): Column[] {
  const { convertEnergy, energyUnit, getCurrencySymbol } = formatters;

  function createEnergyColumn(
    heading: string,
    getKwh: Column['getValue'],
  ): Column {
    return {
      heading,
      unit: energyUnit,
      digitCount: energyUnit === 'MWh' ? 4 : 1,
      getValue(row) {
        const energyKwh = getKwh(row);
        return energyKwh === null ? null : convertEnergy(energyKwh);
      },
    };
  }

  const columns: Column[] = [
    createEnergyColumn(
      t('reports.figures.produced'),
      row => row.energy?.productionKwh ?? null,
    ),
    createEnergyColumn(t('reports.figures.forecast'), row => row.forecastKwh),
    {
      heading: t('reports.figures.performance'),
      unit: '%',
      digitCount: 0,
      getValue: row => row.performancePct,
    },
    ...METER_COLUMNS.map(([name, field]) =>
      createEnergyColumn(
        t(`reports.figures.${name}`),
        row => row.energy?.[field] ?? null,
      ),
    ),
    {
      heading: t(getSavingsLabelKey(totals)),
      unit: getCurrencySymbol(site.currency),
      digitCount: 2,
      getValue: row => row.savings,
    },
  ];
  return columns.filter(column =>
    table.rows.some(row => column.getValue(row) !== null),
  );
}

function formatRowLabel(
  { start }: ReportRow,
  { site, table }: Report,
  { formatters }: Localization,
): string {
  switch (table.resolution) {
    case 'hour':
      return formatters.formatTime(start, site.timeZone);
    case 'day':
      return formatters.formatDate(start, 'short');
    case 'month':
      return formatters.formatMonthYear(start, 'short');
  }
}

function formatRowRemark(
  { isMissing, isInProgress, missingDayCount }: ReportRow,
  { t }: Localization,
): string | null {
  if (isMissing) return t('charts.noData');
  if (missingDayCount > 0)
    return t('reports.document.missingDays', { count: missingDayCount });
  return isInProgress ? t('reports.document.inProgress') : null;
}

/** Explains a total that cannot be derived from the other rows. */
function renderTotalNote(
  { table, totalRow }: Report,
  { t }: Localization,
): Content {
  if (table.resolution === 'hour')
    return renderNote(t('reports.document.notes.dailyCounters'));
  const hasExcludedDays = totalRow.isInProgress || totalRow.missingDayCount > 0;
  return (
    hasExcludedDays && renderNote(t('reports.document.notes.excludedDays'))
  );
}

/** Each page has its own table, because WebKit does not repeat a `<thead>`. */
export function renderTablePages(
  report: Report,
  localization: Localization,
): Content[] {
  // A single row would only repeat the figures of the first page.
  if (report.table.rows.length === 1) return [];

  const { t, formatters } = localization;
  const columns = listColumns(report, localization);
  const formatValues = (row: ReportRow) =>
    columns.map(column =>
      formatters.formatNumber(column.getValue(row), column.digitCount),
    );

  const headings = [
    t('reports.period'),
    ...columns.map(
      ({ heading, unit }) => markup`${heading}<br><small>${unit}</small>`,
    ),
  ];
  const rows = report.table.rows.map(row => {
    const remark = formatRowRemark(row, localization);
    const label = [
      formatRowLabel(row, report, localization),
      remark && markup`<em>${remark}</em>`,
    ];
    return renderTableRow(
      [label, ...formatValues(row)],
      row.isMissing ? 'missing' : '',
    );
  });
  rows.push(
    renderTableRow(
      [t('reports.document.total'), ...formatValues(report.totalRow)],
      'total',
    ),
  );

  const note = renderTotalNote(report, localization);

  // Pages of equal length never leave the total alone on the last one.
  const pageCount = Math.ceil(rows.length / MAX_ROWS_PER_PAGE);
  return chunk(rows, Math.ceil(rows.length / pageCount)).map(pageRows =>
    renderSection(t(`reports.document.tables.${report.table.resolution}`), [
      renderTable(headings, pageRows),
      note,
    ]),
  );
}
