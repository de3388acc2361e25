import { SKY_COLORS } from '@/theme/colors';
import type { Localization } from '@/translations/localization';
import type { Report } from '@/workflows/reports/loadReport';

import { renderFinancePages } from './financePages';
import { markup } from './markup';
import { renderOverviewPage } from './overviewPage';
import { PAGE_WIDTH, STYLESHEET } from './stylesheet';
import { renderTablePages } from './tablePages';

/** Matches assets/source/mark.svg. */
const APP_MARK = markup`
  <svg width="28" height="28" viewBox="0 0 100 100" stroke-linecap="round">
    <rect width="100" height="100" rx="26" fill="${SKY_COLORS.navy}"/>
    <circle cx="36" cy="35" r="16" fill="${SKY_COLORS.sun}"/>
    <path d="M69 64l4 13.5" stroke="${SKY_COLORS.panel}" stroke-width="7"/>
    <path d="M23 76l56-31" stroke="${SKY_COLORS.onSky}" stroke-width="10"/>
  </svg>`;

/** Returns a self-contained HTML document, since iOS loads no local asset for printing. */
export function renderReport(
  report: Report,
  localization: Localization,
): string {
  const { t, formatters, language } = localization;
  const { site, range, createdAtMs } = report;
  const title = `${site.name} · ${formatters.formatDateRange(range)}`;
  const creationNote = t('reports.document.created', {
    date: formatters.formatDateTime(createdAtMs, site.timeZone),
  });

  const contents = [
    renderOverviewPage(report, localization),
    ...renderFinancePages(report, localization),
    ...renderTablePages(report, localization),
  ];
  const pages = contents.map(
    (content, index) => markup`
      <div class="page">
        <header>
          ${APP_MARK}<b>${t('common.appName')}</b>
          ${index > 0 && markup`<small>${title}</small>`}
        </header>
        ${content}
        <footer>
          <p>${creationNote}</p>
          <p>${t('reports.document.page', { page: index + 1, total: contents.length })}</p>
        </footer>
      </div>`,
  );

  return markup`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=${PAGE_WIDTH}">
        <title>${title}</title>
        <style>${STYLESHEET}</style>
      </head>
      <body>${pages}</body>
    </html>`.source;
}
