import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { createScreenVisitor } from '../support/screenVisitor';
import { SCREEN_VISITS } from '../support/screenVisits';
import { test } from '../support/test';

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and the default mode opens a page for each run.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // A calendar cell shows "16" and "37" for its name "16 May, 37.3 kWh".
    .disableRules('label-content-name-mismatch')
    // Only a browser can focus the hidden controls of react-native-paper-dates.
    .exclude('[role="slider"]:has(button, input)')
    .analyze();

  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

for (const colorScheme of ['light', 'dark'] as const) {
  for (const [area, visitScreens] of Object.entries(SCREEN_VISITS)) {
    test(`axe finds no violation: ${area}, ${colorScheme}`, async ({
      page,
    }) => {
      // Contrast must not be measured during a fade.
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });

      await visitScreens(
        createScreenVisitor(page, 'en-GB', async screenName => {
          expect.soft(await listViolations(page), screenName).toEqual([]);
        }),
      );
    });
  }
}
