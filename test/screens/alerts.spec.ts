import { enterDate, pressButton } from '../e2e/browserTest';
import { captureScreen } from './captureScreen';

const ALERTS_URL = '/you?scenario=alerts';
const FILING_URL = '/filing?scenario=filed';

captureScreen('alerts-off', '/you?scenario=counting');
captureScreen('alerts-on', ALERTS_URL);
captureScreen('alerts-time', ALERTS_URL, (page) => pressButton(page, 'Practice time'));

captureScreen('alerts-denied', '/you?scenario=counting&notifications=denied', async (page) => {
  await page.getByRole('switch', { name: 'Today’s five' }).click();
  await page.getByRole('button', { name: 'Open Settings' }).waitFor();
});

captureScreen('alerts-undetermined', `${ALERTS_URL}&notifications=undetermined`, (page) =>
  page.getByRole('button', { name: 'Allow alerts' }).waitFor(),
);

captureScreen('alerts-failed', `${ALERTS_URL}&notifications=failing`, (page) =>
  page.getByRole('button', { name: 'Try again' }).waitFor(),
);

captureScreen('letter-reminder', FILING_URL, (page) => pressButton(page, 'Tax certificate'));

captureScreen('letter-reminder-blocked', `${FILING_URL}&notifications=denied`, (page) =>
  pressButton(page, 'Tax certificate'),
);

captureScreen('letter-reminder-denied', `${FILING_URL}&notifications=denied`, async (page) => {
  await pressButton(page, 'Tax certificate');
  await pressButton(page, 'Save letter');
});

captureScreen('letter-reminder-too-late', FILING_URL, async (page) => {
  await pressButton(page, 'Tax certificate');
  await enterDate(page, 'Reply by', '2027-01-09');
});
