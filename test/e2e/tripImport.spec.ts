import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createCsvFile, MIXED_TRIPS_FILE } from '../tripFiles';
import { pressButton, test } from './browserTest';
import { chooseFile } from './chooseFile';

test('imported trips survive a reload and are in the export', async ({ page }) => {
  await page.goto('/trips?scenario=counting');
  await pressButton(page, 'Import trips');
  await chooseFile(page, 'Choose a CSV file', MIXED_TRIPS_FILE);
  await pressButton(page, 'Import 2 trips');
  await expect(page.getByText('2 trips imported')).toBeVisible();
  await page.reload();

  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, 'Export trips');
  const download = await pendingDownload;
  await pressButton(page, 'Import trips');
  await chooseFile(page, 'Choose a CSV file', createCsvFile(await readFile(await download.path())));
  await expect(page.getByText('11 already saved')).toBeVisible();
});
