import { screen } from '@testing-library/react-native';
import { filingScenarios } from '../../../dev/scenarios/filingScenarios';
import { renderApp } from '../../../test/renderApp';
import { openTab } from '../../../test/userActions';

const mockRecordEvaluation = jest.fn();

jest.mock('../../../assets/questions/politics/courts.json', () => {
  mockRecordEvaluation();
  return [];
});

test('question files are first evaluated when Practice opens', async () => {
  await renderApp({ scenario: filingScenarios.filedWithoutLetters });
  expect(screen.getByText('Swiss civics · 5 questions left')).toBeOnTheScreen();
  expect(mockRecordEvaluation).not.toHaveBeenCalled();

  await openTab('Practice');
  expect(mockRecordEvaluation).toHaveBeenCalledTimes(1);
});
