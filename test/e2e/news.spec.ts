import { expect } from '@playwright/test';
import { expectAccessible, pressButton, test } from './browserTest';

const STORY_LINK = { name: 'Your first Swiss winter' };

test('headlines from the feed server outlast its failure', async ({ page }) => {
  await page.goto('/?scenario=counting');
  await pressButton(page, 'All news');
  await expect(page.getByRole('link', STORY_LINK)).toBeVisible();

  await page.goto('/news?today=2027-01-10&feed=503');
  await expect(page.getByText('We couldn’t update the news')).toBeVisible();
  await expect(page.getByRole('link', STORY_LINK)).toBeVisible();
  await expectAccessible(page);
});

test('a guide opens its source without a request to an outside host', async ({ page }) => {
  const requestedHosts = new Set();
  page.on('request', (request) => requestedHosts.add(new URL(request.url()).hostname));

  await page.goto('/guides?scenario=counting');
  await pressButton(page, 'The ordinary route');
  await page.getByRole('link', { name: 'Citizenship Act' }).click();
  await expect(page.getByRole('heading', { name: 'fedlex.admin.ch' })).toBeVisible();
  await expect(page.getByText('Loading page…')).toBeHidden();
  expect([...requestedHosts].sort()).toEqual(['127.0.0.1', 'localhost']);
});
