import { act, fireEvent, screen } from '@testing-library/react-native';
import { practiceScenarios } from '../../../dev/scenarios/practiceScenarios';
import {
  answerQuestion,
  answerQuestions,
  getOption,
  getVisibleQuestion,
  renderPractice,
} from '../../../test/practiceActions';
import { advanceTime } from '../../../test/renderApp';
import { pressButton, pressByRole } from '../../../test/userActions';

describe('a question', () => {
  let services;
  let question;

  beforeEach(async () => {
    ({ services } = await renderPractice());
    await pressButton('Start');
    question = getVisibleQuestion();
  });

  function countStoredAnswers() {
    return services.sqlite.exec('SELECT count(*) FROM answers')[0].values[0][0];
  }

  test.each([
    [true, 'That’s right', 'success'],
    [false, 'Not quite', 'error'],
  ])('gives feedback when isCorrect is %s', async (isCorrect, title, hapticKind) => {
    await answerQuestion(isCorrect);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(question.explanation)).toBeOnTheScreen();
    expect(services.playHapticFeedback).toHaveBeenCalledWith(hapticKind);
  });

  test('links to its source', async () => {
    await answerQuestion(true);
    await pressByRole('link', `Source: ${question.source.title}`);
    expect(screen.getByLabelText('Web page')).toHaveTextContent(question.source.url);
  });

  test('can hide its English line', async () => {
    expect(screen.getByText(question.promptEn)).toBeOnTheScreen();
    await pressButton('Hide English');
    expect(screen.queryByText(question.promptEn)).toBeNull();
  });

  test('is answered once by a double tap', async () => {
    const option = getOption(true);
    await act(async () => {
      fireEvent.press(option);
      fireEvent.press(option);
    });
    expect(countStoredAnswers()).toBe(1);
  });

  test('shows a failed write', async () => {
    services.setDatabaseReadOnly(true);
    await answerQuestion(true);
    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t save this/);
  });

  test('can be answered again after a failed write', async () => {
    services.setDatabaseReadOnly(true);
    await answerQuestion(true);
    services.setDatabaseReadOnly(false);
    await answerQuestion(true);
    expect(countStoredAnswers()).toBe(1);
  });

  test('shows no error when haptics fail', async () => {
    services.playHapticFeedback.mockRejectedValue(new Error('Haptics are unavailable'));
    await answerQuestion(true);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is reviewed in the results if it was missed', async () => {
    await answerQuestions([false, true, true, true, true]);
    expect(screen.getByText(question.explanation)).toBeOnTheScreen();
  });
});

test('a session that spans midnight ends after its own remaining questions', async () => {
  const { services } = await renderPractice(practiceScenarios.practising);
  await pressButton('Continue · 3 left');
  services.setNow(new Date(2027, 0, 10, 0, 0, 1));
  await advanceTime(60_000);
  await answerQuestions([true, true, true]);
  expect(screen.getByText('4')).toBeOnTheScreen();
  expect(screen.getByText('of 5 right')).toBeOnTheScreen();
});

test('the results of a drill lead to another drill', async () => {
  await renderPractice();
  await pressButton(/History/);
  await pressButton('Practise 10 questions');
  await answerQuestions(Array(10).fill(true));
  await pressButton('Practise 10 more');
  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});
