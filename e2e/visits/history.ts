import type { Page } from '@playwright/test';

import { openApp } from '../support/openApp';
import type { ScreenVisitor } from './screenVisitor';

function getBar(page: Page, index: number) {
  return page.getByTestId('chart-bar').nth(index);
}

function pressCalendarDay(page: Page, dayOfMonth: number) {
  return page
    .getByTestId('month-grid')
    .getByRole('button')
    .nth(dayOfMonth - 1)
    .click();
}

async function visitPeriods(visitor: ScreenVisitor) {
  const { page } = visitor;
  await openApp(page, { fixture: 'demo', now: '2026-05-30T14:05:00Z' });
  await visitor.pressControl('tab', 'navigation.history');
  await visitor.inspectTooltip('history-tooltip', getBar(page, 11));

  await visitor.pressControl('radio', 'history.units.week');
  await visitor.inspectState('history-week');
  await getBar(page, 2).click();
  await visitor.inspectState('history-day', 'history.power.title');
  await visitor.pressControl('button', 'common.picker.selectDate');
  await visitor.inspectAndPress('history-date-picker', 'common.close');

  await visitor.pressControl('radio', 'history.units.year');
  await visitor.pressButton('history.previous.year');
  await visitor.inspectState('history-year');
  await visitor.pressControl('button', 'common.picker.selectDate');
  await visitor.inspectAndPress('history-year-picker', 'common.close');
  await getBar(page, 9).click();
  await getBar(page, 8).click();
  await visitor.inspectState('history-total-only', 'history.chart.totalOnly');
}

async function visitMissingDays(visitor: ScreenVisitor) {
  const { page } = visitor;
  await openApp(page, { fixture: 'no-battery', now: '2026-05-28T12:05:00Z' });
  await visitor.pressControl('tab', 'navigation.calendar');
  await pressCalendarDay(page, 6);
  await visitor.inspectState('day-missing', 'history.empty.notRecorded');
  await visitor.pressButton('history.next.day');
  await visitor.inspectState('day-partial', 'history.missing.dayTitle');
  await visitor.pressButton('common.back');

  await visitor.pressControl('button', 'common.picker.selectDate');
  await visitor.inspectState('calendar-month-picker', 'history.selectMonth');
  await page.getByRole('dialog').getByRole('radio').nth(2).click();
  await pressCalendarDay(page, 29);
  await visitor.inspectState('day-23-hours', 'history.power.title');
}

async function visitExtremeValues(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'tiny' });
  await visitor.pressControl('tab', 'navigation.history');
  await visitor.pressControl('radio', 'history.units.day');
  await visitor.inspectState('history-tiny-day');

  await openApp(visitor.page, { fixture: 'huge' });
  await visitor.pressControl('tab', 'navigation.history');
  await visitor.pressControl('radio', 'history.units.year');
  await visitor.pressButton('history.previous.year');
  await visitor.inspectState('history-huge-year');

  await visitor.pressControl('tab', 'navigation.insights');
  const trendChart = visitor.page.getByRole('img', {
    name: visitor.getPattern('insights.trend.summary'),
  });
  await visitor.inspectTooltip('insights-tooltip', trendChart);
}

export const HISTORY_VISITS = {
  'history: periods': visitPeriods,
  'history: missing days': visitMissingDays,
  'history: extreme values': visitExtremeValues,
};
