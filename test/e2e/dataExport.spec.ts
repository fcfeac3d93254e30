import { expect } from '@playwright/test';
import { pressButton, test } from './browserTest';
import { chooseFile } from './chooseFile';
import { deleteAllData, downloadExport } from './dataExportActions';

test('an export brings the count back after all data was deleted', async ({ page }) => {
  await page.goto('/you?scenario=evidence');
  const exportFile = await downloadExport(page);

  await deleteAllData(page);
  await expect(page.getByText('All your data is deleted')).toBeVisible();
  await page.reload();

  await pressButton(page, 'Restore from an export');
  await chooseFile(page, 'Choose a file', exportFile);
  await pressButton(page, 'Restore these records');
  await pressButton(page, 'Got it');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  await expect(page.getByText('2,318', { exact: true })).toBeVisible();
});
