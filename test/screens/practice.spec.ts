import { pressButton } from '../e2e/browserTest';
import { answerQuestion, answerQuestions } from '../e2e/practiceActions';
import { captureScreen } from './captureScreen';

const PRACTICE_URL = '/practice?scenario=practising';

async function answerDailyQuestion(page, isCorrect) {
  await pressButton(page, /^(Start|Continue)/);
  await answerQuestion(page, isCorrect);
}

captureScreen('practice', PRACTICE_URL);
captureScreen('practice-new', '/practice?scenario=counting');
captureScreen('practice-done', '/practice?scenario=dailyDone');
captureScreen('practice-canton', PRACTICE_URL, (page) => pressButton(page, 'Your canton'));
captureScreen('chapter', PRACTICE_URL, (page) => pressButton(page, 'Politics'));
captureScreen('chapter-mastered', '/practice?scenario=allMastered', (page) =>
  pressButton(page, 'History'),
);
captureScreen('mistakes', '/mistakes?scenario=practising');
captureScreen('mistakes-empty', '/mistakes?scenario=counting');

captureScreen('question', '/practice?scenario=couple', (page) => pressButton(page, 'Start'));
captureScreen('question-right', PRACTICE_URL, (page) => answerDailyQuestion(page, true));
captureScreen('question-wrong', PRACTICE_URL, (page) => answerDailyQuestion(page, false));
captureScreen('question-save-failed', `${PRACTICE_URL}&database=readOnly`, (page) =>
  answerDailyQuestion(page, true),
);
captureScreen('question-longest-prompt', '/practice?scenario=longestPrompt', (page) =>
  answerDailyQuestion(page, true),
);
captureScreen('question-longest-explanation', '/practice?scenario=longestExplanation', (page) =>
  answerDailyQuestion(page, false),
);
captureScreen('question-german-only', PRACTICE_URL, async (page) => {
  await pressButton(page, 'Continue');
  await pressButton(page, 'Hide English');
});

captureScreen('results', '/practice?scenario=dailyDone', (page) =>
  pressButton(page, 'See your results'),
);
captureScreen('results-all-right', PRACTICE_URL, async (page) => {
  await pressButton(page, 'Politics');
  await pressButton(page, 'Practise 10 questions');
  await answerQuestions(page, Array(10).fill(true));
});
