import { LONG_TEXT_LOCALES, NARROW_VIEWPORT } from '../support/narrowLayout';
import { saveScreenshot } from '../support/saveScreenshot';
import { createScreenVisitor } from '../support/screenVisitor';
import { SCREEN_VISITS } from '../support/screenVisits';
import { test } from '../support/test';

const LAYOUTS = [
  ...LONG_TEXT_LOCALES.map(locale => ({
    name: locale,
    locale,
    viewport: NARROW_VIEWPORT,
  })),
  // The United States add a 12-hour clock and weeks that start on Sunday.
  { name: 'tablet', locale: 'en-US', viewport: { width: 820, height: 1180 } },
];

for (const { name, locale, viewport } of LAYOUTS) {
  test.describe(name, () => {
    test.use({ locale, viewport });

    for (const [area, visitScreens] of Object.entries(SCREEN_VISITS)) {
      test(area, async ({ page }) => {
        await visitScreens(
          createScreenVisitor(page, locale, async screenName => {
            const hasDialog = (await page.getByRole('dialog').count()) > 0;
            await saveScreenshot(page, `${name}/${screenName}`, {
              fullHeight: !hasDialog,
            });
          }),
        );
      });
    }
  });
}
