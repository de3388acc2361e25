import { expect } from '@playwright/test';

import { openApp } from '../support/openApp';
import { test } from '../support/test';

test('a fresh install opens the Welcome screen', async ({ page }) => {
  await openApp(page);

  await expect(page.getByRole('button', { name: 'Add site' })).toBeVisible();
});
