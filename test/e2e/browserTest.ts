import { AxeBuilder } from '@axe-core/playwright';
import { expect, test as baseTest } from '@playwright/test';

/** Chromium logs each 503 response, which the fixture feed server sends on request. */
function isUnexpectedError(message) {
  const isFixtureFailure = /^http:\/\/127\.0\.0\.1:\d+\/(503|partial)\//.test(
    message.location().url,
  );
  return message.type() === 'error' && !isFixtureFailure;
}

/** Playwright's `test`, failing on any console error or uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('console', (message) => isUnexpectedError(message) && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // Keyboard focus for scroll containers applies to desktop browsers, not to the phone.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
  expect(summaries).toEqual([]);
}

export async function pressButton(page, name) {
  await page.getByRole('button', { name }).first().click();
}

export async function chooseOption(page, name) {
  await page.getByRole('radio', { name }).click();
}

export async function enterDate(page, label, date) {
  await page
    .getByRole('button', { name: `${label}:` })
    .last()
    .click();
  await page.getByRole('textbox', { name: label }).fill(date);
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
