import { readFile } from 'node:fs/promises';
import { createJsonFile } from '../exportFiles';
import { pressButton } from './browserTest';

export async function downloadExport(page) {
  await pressButton(page, 'Export your records');
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, 'Save or send the file');
  const download = await pendingDownload;
  return createJsonFile(await readFile(await download.path()));
}

export async function deleteAllData(page) {
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
}
