import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { openMoreRow } from './controls';
import { openApp } from './openApp';

export async function openReports(
  page: Page,
  parameters: Record<string, string>,
) {
  await openApp(page, parameters);
  await openMoreRow(page, /^Reports/);
}

/** The preview downloads a shared file, and a PDF as the HTML that a phone prints. */
export async function shareReport(page: Page, format: 'CSV' | 'PDF') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: `Share ${format}` }).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
