import { enterDate, pressButton } from '../e2e/browserTest';
import { captureScreen } from './captureScreen';

for (const scenario of [
  'counting',
  'skipped',
  'lPermit',
  'spouseUnanswered',
  'postedAbroad',
  'cPermitApplied',
  'readyToFile',
]) {
  captureScreen(`path-${scenario}`, `/path?scenario=${scenario}`);
}
for (const kind of ['cPermit', 'languageWritten', 'cleanRecord', 'cantonalResidence']) {
  captureScreen(`requirement-${kind}`, `/requirements/${kind}?scenario=cPermitApplied`);
}

captureScreen('requirement-note', '/requirements/cleanRecord?scenario=counting', (page) =>
  pressButton(page, 'Add a note'),
);
captureScreen('early-c-permit', '/path?scenario=counting', (page) =>
  pressButton(page, 'after 5 years'),
);
captureScreen('routes-both-open', '/route?scenario=simplified');
captureScreen('routes-ordinary-only', '/route?scenario=counting');
captureScreen('dashboard-simplified', '/?scenario=simplified');
captureScreen('dashboard-readyToFile', '/?scenario=readyToFile');
captureScreen('residence-simplified', '/residence?scenario=simplified');
captureScreen('person-switcher', '/?scenario=longNames', (page) =>
  pressButton(page, 'Switch person'),
);

captureScreen('person-delete', '/you?scenario=longNames', async (page) => {
  await pressButton(page, 'A second adult');
  await pressButton(page, 'Delete this person');
});

captureScreen('trip-form-shared', '/trips?scenario=longNames', async (page) => {
  await pressButton(page, 'Sardinia');
  await enterDate(page, 'Last day away', '2026-08-09');
});
