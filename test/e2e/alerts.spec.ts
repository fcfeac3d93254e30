import { expect } from '@playwright/test';
import { pressButton, test } from './browserTest';

test('a click on a scheduled alert opens its screen', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/you?scenario=alerts');
  await pressButton(page, 'Partner: Reply deadline today');
  await expect(page.getByRole('heading', { name: 'Filing & Letters' })).toBeVisible();
});
