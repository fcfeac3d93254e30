import { expect } from '@playwright/test';
import { expectAccessible, test } from '../e2e/browserTest';

const ANIMATION_DURATION_MS = 800;
const THEME_SWITCH_DURATION_MS = 200;
const MAX_IMAGE_HEIGHT = 3000;
const RECOVERY_TITLE = 'We couldn’t open your records';
const HIDE_BUNDLER_INDICATOR = '.__expo_fast_refresh { display: none !important }';

// The schemes are ordered so that axe, which runs once per phone, checks both.
const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 }, colorSchemes: ['light', 'dark'] },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 }, colorSchemes: ['dark', 'light'] },
];

/** Grows the viewport until the visible scroll view shows all of its content. */
async function expandViewport(page) {
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(
          (element) =>
            getComputedStyle(element).overflowY === 'auto' &&
            !element.closest('[aria-hidden="true"]'),
        )
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_IMAGE_HEIGHT) });
}

/** Opens `url`, runs `reachState(page)`, saves build/screenshots/<width>-<scheme>/<name>.png and runs axe. */
export function captureScreen(name, url, reachState = undefined) {
  test(name, async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    await page.goto(url);
    await page.getByRole('button').first().waitFor({ timeout: 60_000 });
    await reachState?.(page);
    await expect(page.getByText(RECOVERY_TITLE)).toHaveCount(
      url.includes('database=unreadable') ? 1 : 0,
    );

    for (const { width, height, insets, colorSchemes } of PHONES) {
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      if ((await page.getByRole('dialog').count()) === 0) await expandViewport(page);
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(THEME_SWITCH_DURATION_MS);
        await page.screenshot({
          path: `build/screenshots/${width}-${colorScheme}/${name}.png`,
          style: HIDE_BUNDLER_INDICATOR,
        });
      }
      await expectAccessible(page);
    }
  });
}
