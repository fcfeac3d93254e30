import { screen } from '@testing-library/react-native';
import {
  answerQuestion,
  answerQuestions,
  getVisibleQuestion,
  renderPractice,
} from '../practiceActions';
import { pressButton } from '../userActions';

async function answerDeckCorrectly() {
  await pressButton('Practise 1 question');
  await answerQuestions([true]);
  await pressButton('Done');
}

describe('check 8: a question answered wrongly in a drill', () => {
  let question;

  beforeEach(async () => {
    await renderPractice();
    await pressButton(/Politics/);
    await pressButton('Practise 10 questions');
    question = getVisibleQuestion();
    await answerQuestion(false);
    await pressButton('Close');
    await pressButton('Back');
    await pressButton(/Mistakes deck/);
  });

  test('appears in the mistakes deck', () => {
    expect(screen.getByText(question.promptDe)).toBeOnTheScreen();
  });

  test('stays after one correct answer', async () => {
    await answerDeckCorrectly();
    expect(screen.getByLabelText('1 of 2 right in a row')).toBeOnTheScreen();
  });

  test('leaves after two correct answers', async () => {
    await answerDeckCorrectly();
    await answerDeckCorrectly();
    expect(screen.getByText('No mistakes to clear')).toBeOnTheScreen();
  });
});
