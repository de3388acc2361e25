import { selectOption } from '../support/controls';
import { openApp } from '../support/openApp';
import type { ScreenVisitor } from './screenVisitor';

async function visitSelection(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'demo' });
  await visitor.openMoreRow('reports.title');
  await visitor.inspectState('reports', 'reports.pdf.title');

  await visitor.pressControl('radio', 'reports.presets.allTime');
  await visitor.inspectState('reports-all-time', 'reports.csv.partialTitle');
  await visitor.inspectProgress('reports-exporting', 'reports.creating', () =>
    visitor.pressButton('reports.csv.share'),
  );

  await visitor.pressControl('radio', 'reports.presets.lastYear');
  await visitor.inspectState(
    'reports-no-readings',
    'reports.csv.unavailableTitle',
  );

  await visitor.pressButton('reports.site');
  await visitor.inspectState('reports-sites');
  await selectOption(visitor.page, 'Lake house');
  await visitor.inspectState('reports-empty-range', 'reports.emptyTitle');
  await visitor.pressButton('reports.from');
  await visitor.inspectAndPress('reports-date-picker', 'common.close');
}

async function visitFullDisk(visitor: ScreenVisitor) {
  await openApp(visitor.page, {
    fixture: 'huge',
    storage: 'full',
    network: 'offline',
  });
  await visitor.openMoreRow('reports.title');
  await visitor.pressButton('reports.pdf.share');
  await visitor.inspectState(
    'reports-full-disk',
    'reports.failure.create.title',
  );
}

/** Sync loads readings for 90 days, so a longer absence leaves a gap. */
async function visitReadingGap(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'first-day' });
  await visitor.waitForText('dashboard.today.produced');
  await visitor.page.evaluate(() =>
    window.devControls.setNow('2026-10-18T12:05:00Z'),
  );
  await visitor.openMoreRow('reports.title');
  await visitor.pressControl('radio', 'reports.presets.allTime');
  await visitor.inspectState('reports-reading-gap', 'reports.csv.gapTitle');
}

async function visitWithoutHistory(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'unlinked' });
  await visitor.openMoreRow('reports.title');
  await visitor.inspectState('reports-no-history', 'history.empty.title');
}

export const REPORT_VISITS = {
  'reports: selection': visitSelection,
  'reports: full disk': visitFullDisk,
  'reports: reading gap': visitReadingGap,
  'reports: no history': visitWithoutHistory,
};
