import { expect } from '@playwright/test';
import residenceCases from '../fixtures/residenceCases.json';
import { chooseOption, enterDate, expectAccessible, pressButton, test } from './browserTest';

test('a new user enters a history and sees its count, also after a reload', async ({ page }) => {
  const { history, today } = residenceCases.at(-1);
  await page.goto(`/?today=${today}`);
  await pressButton(page, 'Find out in two minutes');
  await pressButton(page, 'Skip');
  await enterDate(page, 'Arrival date', '2019-03-01');
  await pressButton(page, 'Continue');
  await chooseOption(page, 'Residence permit');
  await enterDate(page, 'Your first B began', '2020-03-01');
  await enterDate(page, 'Valid until', '2027-04-19');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Permit: Choose');
  await chooseOption(page, 'L permit');
  await pressButton(page, 'Continue');
  for (let index = 0; index < 5; index += 1) await pressButton(page, 'Skip');

  for (const trip of history.trips) {
    await pressButton(page, /^Add trip/);
    await enterDate(page, 'First day away', trip.startDate);
    await enterDate(page, 'Last day away', trip.endDate);
    await pressButton(page, 'Save trip');
  }
  await expect(page.getByText('2,318', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByText('2,318', { exact: true })).toBeVisible();
  await expect(page.getByText('of 3,650 days', { exact: true })).toBeVisible();
});
