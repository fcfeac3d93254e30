import { expect } from '@playwright/test';
import { loadQuestionBank } from '../../src/utils/practice/questionBank';
import { pressButton } from './browserTest';

/** Answers the question on screen and returns it. */
export async function answerQuestion(page, isCorrect) {
  await expect(page.getByText('Choose an answer')).toBeVisible();
  const prompt = await page.getByRole('heading').last().textContent();
  const question = [...loadQuestionBank().questionsById.values()].find(
    ({ promptDe }) => promptDe === prompt,
  );
  const option = question.options.find(
    (_, index) => (index === question.correctIndex) === isCorrect,
  );
  await page
    .getByRole('button')
    .filter({ has: page.getByText(option.de, { exact: true }) })
    .click();
  return question;
}

export async function answerQuestions(page, results) {
  for (const isCorrect of results) {
    await answerQuestion(page, isCorrect);
    await pressButton(page, /Next question|See results/);
  }
}
