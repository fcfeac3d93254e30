import { captureScreen } from './captureScreen';

const NEWS_URL = '/news?scenario=counting';

async function openStory(page) {
  await page.getByRole('link', { name: 'Your first Swiss winter' }).click();
}

captureScreen('news', NEWS_URL);
captureScreen('news-loading', `${NEWS_URL}&feed=timeout`);

for (const mode of ['offline', '503', 'empty', 'partial']) {
  captureScreen(`news-${mode}`, `${NEWS_URL}&feed=${mode}`);
}
for (const mode of ['offline', '503']) {
  captureScreen(`news-cached-${mode}`, `/news?scenario=cachedNews&feed=${mode}`);
}

captureScreen('browser', NEWS_URL, openStory);
captureScreen('browser-loading', `${NEWS_URL}&page=loading`, openStory);
captureScreen('browser-error', `${NEWS_URL}&page=error`, openStory);
