import { screen } from '@testing-library/react-native';
import { openTab, pressButton, skipQuestions } from '../../userActions';
import {
  answerArrival,
  answerCurrentPermit,
  answerSwissSpouse,
  markRequirementsMet,
  startOnboarding,
} from './historyActions';

async function completeOnboarding(citizenshipOriginLabel) {
  await startOnboarding();
  await answerArrival('2021-01-09');
  await answerCurrentPermit('B', '2021-01-09');
  await answerSwissSpouse('2022-06-01', citizenshipOriginLabel);
  await skipQuestions();
}

test('a spouse’s ordinary naturalisation leaves ten years to reach', async () => {
  await completeOnboarding('Later, in another way');
  expect(screen.getByText('2,191 of 3,650 days')).toBeOnTheScreen();
});

test('the route comparison shows the simplified route as closed', async () => {
  await completeOnboarding('Later, in another way');
  await openTab('Path');
  await pressButton('Ordinary route');
  expect(screen.getByText('Not open')).toBeOnTheScreen();
});

test('a spouse’s citizenship through a Swiss parent allows filing without a C permit', async () => {
  await completeOnboarding('Later, through a Swiss parent');
  await markRequirementsMet();
  await openTab('Path');
  expect(screen.getByText('Ready to file')).toBeOnTheScreen();
});
