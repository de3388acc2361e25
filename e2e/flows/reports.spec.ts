import { expect } from '@playwright/test';

import { openReports, shareReport } from '../support/reports';
import { test } from '../support/test';

test('shares the readings of another site as CSV', async ({ page }) => {
  await openReports(page, { fixture: 'demo' });
  await page.getByRole('button', { name: /^Site,/ }).click();
  await page.getByRole('radio', { name: 'Lake house' }).click();
  await page.getByRole('radio', { name: 'Last 7 days' }).click();

  const { name, text } = await shareReport(page, 'CSV');

  expect(name).toBe('Sunvane-Lake-house_2026-05-12_2026-05-18.csv');
  expect(text).toContain('\r\n"Lake house",2026-05-18T12:00:00+02:00,');
});

for (const preset of ['Last month', 'All time']) {
  test(`no page of the "${preset}" PDF overflows its sheet`, async ({
    page,
  }) => {
    await openReports(page, { fixture: 'demo' });
    await page.getByRole('radio', { name: preset }).click();
    const { text } = await shareReport(page, 'PDF');
    const printPage = await page.context().newPage();
    await printPage.setContent(text);

    const pdf = await printPage.pdf({ format: 'A4' });

    const sheets = pdf.toString('latin1').match(/\/Type \/Page\b/g);
    expect(sheets).toHaveLength(await printPage.locator('footer').count());
  });
}
