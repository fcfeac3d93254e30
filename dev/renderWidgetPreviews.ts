import { chromium } from '@playwright/test';
import { INITIALLY_WIDE_KINDS } from '../plugins/widgetPluginOptions';
import { widgets as widgetText } from '../src/utils/i18n/en/widgets';
import { WIDGET_KINDS } from '../src/utils/widgets/widgetIdentifiers';
import { findChromium } from './findChromium';

const PORT = process.env.PREVIEW_PORT ?? '8081';
// The feed is empty so that no fixture headline ships under the outlet's name.
const PAGE_URL = `http://localhost:${PORT}/widgets?scenario=practising&feed=empty`;

/** Saves the images for Android's widget picker from the Widgets page of a running `npm run dev`. */
async function renderWidgetPreviews() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: 360, height: 2400 },
    deviceScaleFactor: 3,
  });
  await page.goto(PAGE_URL);
  for (const kind of WIDGET_KINDS) {
    const title = kind === 'longestAbsence' ? widgetText[kind].title : widgetText[kind].name;
    const selector = `[role="img"][aria-label^="${title},"]`;
    const previews = page.locator(selector);
    const preview = INITIALLY_WIDE_KINDS.includes(kind) ? previews.last() : previews.first();
    await preview.screenshot({
      path: `assets/images/widget-previews/${kind}.png`,
      omitBackground: true,
      style: `:has(${selector}) { background: transparent !important }`,
    });
  }
  await browser.close();
}

void renderWidgetPreviews();
