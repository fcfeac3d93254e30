import { pressButton } from '../e2e/browserTest';
import { captureScreen } from './captureScreen';

const FILING_URL = '/filing?scenario=filed';

for (const scenario of ['filed', 'filedWithoutLetters', 'approved', 'refused']) {
  captureScreen(`dashboard-${scenario}`, `/?scenario=${scenario}`);
}

captureScreen('filing', FILING_URL);
captureScreen('filing-empty', '/filing?scenario=counting');
captureScreen('filing-form', FILING_URL, (page) => pressButton(page, 'Filed on'));
captureScreen('decision-form', FILING_URL, (page) => pressButton(page, 'Decision received'));
captureScreen('letter-form', FILING_URL, (page) => pressButton(page, 'Tax certificate'));

captureScreen('letter-form-error', FILING_URL, async (page) => {
  await pressButton(page, 'Log a letter');
  await pressButton(page, 'Save letter');
});
