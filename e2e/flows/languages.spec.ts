import { expect } from '@playwright/test';

import { listTextDefects } from '../support/listTextDefects';
import { LONG_TEXT_LOCALES, NARROW_VIEWPORT } from '../support/narrowLayout';
import { test } from '../support/test';
import { ALL_VISITS } from '../visits/allVisits';
import { createScreenVisitor } from '../visits/screenVisitor';

for (const locale of LONG_TEXT_LOCALES) {
  test.describe(`all text fits a narrow phone in ${locale}`, () => {
    test.use({ locale, viewport: NARROW_VIEWPORT });

    for (const [title, visitStates] of Object.entries(ALL_VISITS)) {
      test(title, async ({ page }) => {
        // Text must not be measured during a transition.
        await page.emulateMedia({ reducedMotion: 'reduce' });

        await visitStates(
          createScreenVisitor(page, locale, async stateName => {
            expect.soft(await listTextDefects(page), stateName).toEqual([]);
          }),
        );
      });
    }
  });
}
