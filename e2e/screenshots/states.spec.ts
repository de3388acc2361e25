import { LONG_TEXT_LOCALES, NARROW_VIEWPORT } from '../support/narrowLayout';
import { saveScreenshot } from '../support/saveScreenshot';
import { test } from '../support/test';
import { ALL_VISITS } from '../visits/allVisits';
import { createScreenVisitor } from '../visits/screenVisitor';

const LAYOUTS = [
  { name: 'phone', locale: 'en-GB' },
  ...LONG_TEXT_LOCALES.map(locale => ({
    name: locale,
    locale,
    viewport: NARROW_VIEWPORT,
    deviceScaleFactor: 1,
  })),
  // The United States add a 12-hour clock and weeks that start on Sunday.
  {
    name: 'tablet',
    locale: 'en-US',
    viewport: { width: 820, height: 1180 },
    deviceScaleFactor: 1,
  },
];

for (const { name, locale, ...display } of LAYOUTS) {
  test.describe(name, () => {
    test.use({ locale, ...display });

    for (const [title, visitStates] of Object.entries(ALL_VISITS)) {
      test(title, async ({ page }) => {
        await visitStates(
          createScreenVisitor(page, locale, async stateName => {
            const hasDialog = (await page.getByRole('dialog').count()) > 0;
            await saveScreenshot(page, `${name}/${stateName}`, {
              fullHeight: !hasDialog,
            });
          }),
        );
      });
    }
  });
}
