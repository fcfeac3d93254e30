import { expect } from '@playwright/test';
import { expectAccessible, pressButton, test } from './browserTest';
import { answerQuestion, answerQuestions } from './practiceActions';

test('today’s five resume after a reload and end with a review of the miss', async ({ page }) => {
  await page.goto('/practice?scenario=counting');
  await pressButton(page, 'Start');
  const missedQuestion = await answerQuestion(page, false);
  await expectAccessible(page);
  await pressButton(page, 'Close');

  await page.reload();
  await pressButton(page, 'Continue · 4 left');
  await answerQuestions(page, [true, true, true, true]);
  await expect(page.getByText(missedQuestion.explanation)).toBeVisible();

  await pressButton(page, 'Done');
  await expect(page.getByText('Done for today')).toBeVisible();
  await expect(page.getByText('1 question to clear')).toBeVisible();
});

test('on a small phone, the longest feedback scrolls into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/practice?scenario=longestExplanation');
  await pressButton(page, 'Start');
  await answerQuestion(page, false);
  await expect(page.getByText('Not quite')).toBeInViewport();
  await expect(page.getByRole('link', { name: 'Source:' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Next question' })).toBeInViewport();
});
