import { pressButton } from '../e2e/browserTest';
import { captureScreen } from './captureScreen';

const GUIDES_URL = '/guides?scenario=counting';
const TITLES_BY_NAME = {
  'ordinary-route': 'The ordinary route',
  'counting-years': 'How your years count',
  'from-b-to-c': 'From a B permit',
  'simplified-route': 'The simplified route',
  integration: 'Language, integration',
};

captureScreen('guides', GUIDES_URL);
captureScreen('guides-offline', `${GUIDES_URL}&feed=offline`);

for (const [name, title] of Object.entries(TITLES_BY_NAME)) {
  captureScreen(`guide-${name}`, GUIDES_URL, (page) => pressButton(page, title));
}

captureScreen('guide-sources', GUIDES_URL, async (page) => {
  await pressButton(page, 'The ordinary route');
  await page.getByRole('heading', { name: 'Read next' }).scrollIntoViewIfNeeded();
});
