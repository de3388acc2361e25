import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../src/theme/tokens';

const CONTROL_SELECTOR = [
  'input:not([role=switch])',
  'textarea',
  '[role=button]',
  '[role=link]',
  '[role=radio]',
  '[role=slider]',
  '[role=tab]',
  '[data-testid=switch-row]',
].join();

/** A month has up to 31 bars. The period picker opens the same days and months. */
const CHART_BAR_SELECTOR = '[data-testid=chart-bar]';

async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and the default mode opens a page for each run.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // A calendar cell shows "16" and "37" for its name "16 May, 37.3 kWh".
    .disableRules('label-content-name-mismatch')
    // It can fade during the analysis. colors.test.ts covers its contrast.
    .exclude('[data-testid=snackbar]')
    .analyze();

  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

async function listSmallTargets(page: Page) {
  const targets = await page
    .locator(`:is(${CONTROL_SELECTOR}):not(${CHART_BAR_SELECTOR})`)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        label: element.ariaLabel,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );

  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_SIZE)
    .map(
      ({ label, width, height }) => `target of ${width}×${height}: ${label}`,
    );
}

/** Lists axe's WCAG violations and the controls below `MIN_TOUCH_SIZE`. */
export async function listAccessibilityDefects(page: Page) {
  return [
    ...(await listAxeViolations(page)),
    ...(await listSmallTargets(page)),
  ];
}
