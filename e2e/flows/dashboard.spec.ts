import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { openApp } from '../support/openApp';
import { test } from '../support/test';

async function areFlowDotsMoving(page: Page) {
  const dots = page.locator('path[stroke-dashoffset]').first();
  const getOffset = () =>
    dots.evaluate(path => getComputedStyle(path).strokeDashoffset);
  const initialOffset = await getOffset();
  await page.waitForTimeout(300);
  return (await getOffset()) !== initialOffset;
}

async function swipeDown(page: Page, { x, y }: { x: number; y: number }) {
  const session = await page.context().newCDPSession(page);
  for (const offset of [0, 30, 60, 90, 120]) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: y + offset }],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('the flow dots move only while the Dashboard is focused', async ({
  page,
}) => {
  await openApp(page, { fixture: 'first-day' });
  await expect.poll(() => areFlowDotsMoving(page)).toBe(true);

  await page.getByRole('tab', { name: 'More' }).click();

  await expect.poll(() => areFlowDotsMoving(page)).toBe(false);
});

test('the flow dots do not move with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { fixture: 'first-day' });

  await expect.poll(() => areFlowDotsMoving(page)).toBe(false);
});

test('a vertical swipe that starts on a chart scrolls the screen', async ({
  page,
}) => {
  await openApp(page, { fixture: 'first-day' });
  const chart = page.getByRole('img', { name: /typical for the season/ });
  await chart.scrollIntoViewIfNeeded();
  const getChartTop = () =>
    chart.evaluate(element => element.getBoundingClientRect().top);
  const initialTop = await getChartTop();

  await swipeDown(page, { x: 180, y: initialTop + 10 });

  await expect.poll(getChartTop).toBeGreaterThan(initialTop + 50);
});

test('"Fix token" opens the tariff at its token field', async ({ page }) => {
  await openApp(page, { fixture: 'demo', prices: 'auth' });

  await page.getByRole('button', { name: 'Fix token' }).click();

  await expect(
    page.getByRole('textbox', { name: 'ENTSO-E token' }),
  ).toBeInViewport();
});
