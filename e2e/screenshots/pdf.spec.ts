import { openReports, shareReport } from '../support/reports';
import { saveScreenshot } from '../support/saveScreenshot';
import { test } from '../support/test';

test('the PDF report', async ({ page }) => {
  await openReports(page, { fixture: 'demo' });
  await page.getByRole('radio', { name: 'Last month' }).click();
  const { text } = await shareReport(page, 'PDF');

  const printPage = await page.context().newPage();
  await printPage.setViewportSize({ width: 696, height: 3000 });
  await printPage.setContent(text);
  await saveScreenshot(printPage, 'reports-pdf');
});
