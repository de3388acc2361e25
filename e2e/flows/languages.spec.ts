import { expect } from '@playwright/test';

import { listTextDefects } from '../support/listTextDefects';
import { LONG_TEXT_LOCALES, NARROW_VIEWPORT } from '../support/narrowLayout';
import { createScreenVisitor } from '../support/screenVisitor';
import { SCREEN_VISITS } from '../support/screenVisits';
import { test } from '../support/test';

for (const locale of LONG_TEXT_LOCALES) {
  test.describe(locale, () => {
    test.use({ locale, viewport: NARROW_VIEWPORT });

    for (const [area, visitScreens] of Object.entries(SCREEN_VISITS)) {
      test(`all text fits a narrow phone: ${area}`, async ({ page }) => {
        // Text must not be measured during a transition.
        await page.emulateMedia({ reducedMotion: 'reduce' });

        await visitScreens(
          createScreenVisitor(page, locale, async screenName => {
            expect.soft(await listTextDefects(page), screenName).toEqual([]);
          }),
        );
      });
    }
  });
}
