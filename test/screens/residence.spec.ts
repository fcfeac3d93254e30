import { enterDate, pressButton } from '../e2e/browserTest';
import { captureScreen } from './captureScreen';

const DASHBOARD_SCENARIOS = [
  'counting',
  'skipped',
  'lPermit',
  'fPermit',
  'interrupted',
  'livingAbroad',
  'returnDue',
  'withoutCPermit',
  'statutoryYears',
  'arrivedAsChild',
  'permitGaps',
  'complete',
];

for (const scenario of DASHBOARD_SCENARIOS) {
  captureScreen(`dashboard-${scenario}`, `/?scenario=${scenario}`);
}
for (const scenario of [
  'counting',
  'skipped',
  'fPermit',
  'interrupted',
  'statutoryYears',
  'arrivedAsChild',
  'permitGaps',
]) {
  captureScreen(`residence-${scenario}`, `/residence?scenario=${scenario}`);
}
for (const scenario of ['counting', 'skipped', 'interrupted', 'permitGaps']) {
  captureScreen(`permits-${scenario}`, `/permits?scenario=${scenario}`);
}

captureScreen('permit-form', '/permits?scenario=counting', (page) => pressButton(page, 'L permit'));

captureScreen('permit-form-error', '/permits?scenario=counting', async (page) => {
  await pressButton(page, 'Add permit');
  await enterDate(page, 'Began on', '2020-03-01');
  await pressButton(page, 'Save permit');
});

captureScreen('permit-renewal', '/permits?scenario=counting', (page) =>
  pressButton(page, 'It was renewed'),
);
captureScreen('answers', '/answers?scenario=counting');
captureScreen('answers-edit', '/answers?scenario=counting', (page) =>
  pressButton(page, 'Arrival date'),
);
captureScreen('settings', '/you?scenario=counting');
