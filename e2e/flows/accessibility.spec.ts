import { expect } from '@playwright/test';

import { listAccessibilityDefects } from '../support/listAccessibilityDefects';
import { test } from '../support/test';
import { ALL_VISITS } from '../visits/allVisits';
import { createScreenVisitor } from '../visits/screenVisitor';

// The narrowest common phone that has room for seven 48-point days.
test.use({ viewport: { width: 360, height: 780 } });

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`no accessibility defect in the ${colorScheme} theme`, () => {
    for (const [title, visitStates] of Object.entries(ALL_VISITS)) {
      test(title, async ({ page }) => {
        // Contrast must not be measured during a fade.
        await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });

        await visitStates(
          createScreenVisitor(page, 'en-GB', async stateName => {
            const defects = await listAccessibilityDefects(page);
            expect.soft(defects, stateName).toEqual([]);
          }),
        );
      });
    }
  });
}
