import { buildProgress, SAMPLE_BANK } from '../../../test/practiceBuilders';
import { calculateMastery, getMasteryPercent } from './mastery';

const { history } = SAMPLE_BANK.questionsByChapter;

test('mastery counts the last answer to each question', () => {
  const progress = buildProgress({
    wrongIds: ['history-1', 'history-4'],
    correctIds: ['history-1', 'history-2', 'history-3'],
  });
  expect(calculateMastery(history, progress)).toEqual({
    questionCount: 12,
    masteredCount: 3,
    wrongCount: 1,
    unseenCount: 8,
    fraction: 0.25,
  });
});

test('mastery ignores an id that is not in the bank', () => {
  expect(calculateMastery(history, buildProgress({ correctIds: ['history-99'] })).fraction).toBe(0);
});

test.each([
  [0, 0],
  [1, 1],
  [87, 29],
  [299, 99],
  [300, 100],
])('%i of 300 is shown as %i percent', (masteredCount, expected) => {
  expect(getMasteryPercent({ masteredCount, questionCount: 300 })).toBe(expected);
});
