import { pressButton } from '../e2e/browserTest';
import { answerQuestion } from '../e2e/practiceActions';
import { captureScreen } from './captureScreen';

/** Approximates the phone's 200% text setting, under which display type grows less. */
async function enlargeText(page) {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('[dir="auto"]')) {
      // Tab labels and the person switcher do not follow the setting.
      if (element.closest('[role="tab"], [aria-label$="Switch person"]')) continue;
      const style = getComputedStyle(element);
      const [fontSize, lineHeight] = [style.fontSize, style.lineHeight].map(parseFloat);
      const scale = fontSize > 16 ? 1.5 : 2;
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${lineHeight * scale}px`;
    }
  });
}

function captureWithLargeText(name, url, reachState = undefined) {
  captureScreen(`${name}-large-text`, url, async (page) => {
    await reachState?.(page);
    await enlargeText(page);
  });
}

captureWithLargeText('practice', '/practice?scenario=longestPrompt');
captureWithLargeText('chapter', '/practice?scenario=practising', (page) =>
  pressButton(page, 'Politics'),
);

for (const scenario of ['longestPrompt', 'longestExplanation']) {
  captureWithLargeText(`question-${scenario}`, `/practice?scenario=${scenario}`, async (page) => {
    await pressButton(page, 'Start');
    await answerQuestion(page, false);
  });
}
