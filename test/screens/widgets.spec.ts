import { captureScreen } from './captureScreen';

captureScreen('widgets', '/widgets?scenario=practising');
captureScreen('widgets-android-done', '/widgets?scenario=dailyDone&widgets=android');
captureScreen('widgets-empty', '/widgets?scenario=skipped&feed=offline');
captureScreen('widgets-over-limit', '/widgets?scenario=interrupted');
captureScreen('widgets-living-abroad', '/widgets?scenario=livingAbroad');

captureScreen('widgets-long-names', '/?scenario=longNames', async (page) => {
  await page.getByRole('button', { name: 'Switch person' }).click();
  await page.getByRole('dialog').getByText('A second adult').click();
  await page.getByRole('tab', { name: 'You' }).click();
  await page.getByRole('button', { name: 'Add a widget' }).click();
});
