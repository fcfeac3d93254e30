import { chooseOption, enterDate, pressButton } from '../e2e/browserTest';
import { captureScreen } from './captureScreen';

const EMPTY_APP = '/?scenario=empty';

async function skipQuestions(page, questionCount) {
  await pressButton(page, 'Find out in two minutes');
  for (let index = 0; index < questionCount; index += 1) await pressButton(page, 'Skip');
}

captureScreen('welcome', EMPTY_APP);
captureScreen('recovery-database', '/?database=unreadable');
captureScreen('onboarding-name', EMPTY_APP, (page) => skipQuestions(page, 0));

captureScreen('onboarding-arrival-error', EMPTY_APP, async (page) => {
  await skipQuestions(page, 1);
  await enterDate(page, 'Arrival date', '2028-01-01');
});

captureScreen('onboarding-permit', EMPTY_APP, async (page) => {
  await skipQuestions(page, 2);
  await chooseOption(page, 'Residence permit');
  await enterDate(page, 'Your first B began', '2020-03-01');
  await enterDate(page, 'Valid until', '2027-04-19');
});

captureScreen('onboarding-permit-sheet', EMPTY_APP, async (page) => {
  await skipQuestions(page, 2);
  await chooseOption(page, 'Another permit');
});

captureScreen('onboarding-earlier-permits', EMPTY_APP, async (page) => {
  await skipQuestions(page, 1);
  await enterDate(page, 'Arrival date', '2019-03-01');
  await pressButton(page, 'Continue');
  await chooseOption(page, 'Settlement permit');
  await enterDate(page, 'Your first C began', '2025-03-01');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Add another');
  await pressButton(page, 'Continue');
});

captureScreen('onboarding-long-absences', EMPTY_APP, async (page) => {
  await skipQuestions(page, 3);
  await chooseOption(page, 'Yes');
});

captureScreen('onboarding-birth-date', EMPTY_APP, async (page) => {
  await skipQuestions(page, 4);
  await chooseOption(page, 'Yes');
});

captureScreen('onboarding-canton', EMPTY_APP, (page) => skipQuestions(page, 5));

captureScreen('onboarding-partnership', EMPTY_APP, async (page) => {
  await skipQuestions(page, 6);
  await chooseOption(page, 'Registered partnership');
  await chooseOption(page, 'Yes');
});

captureScreen('onboarding-swiss-spouse', EMPTY_APP, async (page) => {
  await skipQuestions(page, 6);
  await chooseOption(page, /^Married/);
  await chooseOption(page, 'Yes');
  await pressButton(page, 'Continue');
});

captureScreen('onboarding-filing', EMPTY_APP, async (page) => {
  await skipQuestions(page, 7);
  await chooseOption(page, 'Yes');
});

captureScreen('onboarding-second-adult', '/you?scenario=counting', async (page) => {
  await pressButton(page, 'Add a second adult');
  await pressButton(page, 'Skip');
});
