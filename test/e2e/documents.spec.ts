import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { SAMPLE_IMAGE } from '../../dev/scenarios/sampleFiles';
import { enterDate, expectAccessible, pressButton, test } from './browserTest';
import { chooseFile } from './chooseFile';

test('an attached photo is viewed and shared unchanged after a reload', async ({ page }) => {
  await page.goto('/requirements/languageWritten?scenario=counting');
  await chooseFile(page, 'Photos', SAMPLE_IMAGE);
  await page.getByRole('textbox', { name: 'Name' }).fill('Course');
  await enterDate(page, 'Valid until', '2027-01-29');
  await pressButton(page, 'Save');
  await pressButton(page, 'Mark as met');
  await expect(page.getByRole('radio', { name: 'Met', exact: true })).toBeChecked();

  await page.reload();
  await pressButton(page, /^Course/);
  await expect(page.getByRole('img', { name: 'Course' })).toBeVisible();
  await expectAccessible(page);

  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, 'Share');
  const download = await pendingDownload;
  expect(download.suggestedFilename()).toBe('Course.png');
  expect(await readFile(await download.path())).toEqual(Buffer.from(SAMPLE_IMAGE.bytes));
});
