import { buildProgress, getIds, listIds, SAMPLE_BANK } from '../../../test/practiceBuilders';
import { loadQuestionBank } from './questionBank';
import {
  selectDailyQuestions,
  selectDrillQuestions,
  selectMistakeQuestions,
} from './selectQuestions';

function selectDailyIds(answers) {
  return getIds(selectDailyQuestions(SAMPLE_BANK, buildProgress(answers)));
}

function selectDrillIds(answers) {
  return getIds(
    selectDrillQuestions(SAMPLE_BANK.questionsByChapter.history, buildProgress(answers)),
  );
}

describe('today’s five', () => {
  test('are unseen questions of the least-mastered chapter', () => {
    expect(selectDailyIds({ correctIds: ['geography-1', 'history-1', 'society-1'] })).toEqual(
      listIds('politics', 1, 5),
    );
  });

  test('start with the two oldest mistakes', () => {
    expect(selectDailyIds({ wrongIds: ['society-3', 'history-2', 'geography-1'] })).toEqual([
      'society-3',
      'history-2',
      ...listIds('geography', 2, 4),
    ]);
  });

  test('are five distinct questions once the whole bank has been seen', () => {
    const correctIds = [...SAMPLE_BANK.questionsById.keys()].filter((id) => id !== 'history-9');
    expect(selectDailyIds({ wrongIds: ['history-9'], correctIds })).toEqual([
      'history-9',
      ...listIds('history', 1, 4),
    ]);
  });

  test('mix subchapters', () => {
    const questions = selectDailyQuestions(loadQuestionBank(), buildProgress());
    expect(new Set(questions.map((question) => question.subchapter)).size).toBe(5);
  });
});

describe('a drill', () => {
  test('prefers wrong and unseen questions to mastered ones', () => {
    expect(
      selectDrillIds({ wrongIds: ['history-12'], correctIds: ['history-1', 'history-2'] }),
    ).toEqual(['history-12', ...listIds('history', 3, 11)]);
  });

  test('keeps half of its questions for unseen ones', () => {
    expect(selectDrillIds({ wrongIds: listIds('history', 1, 7) })).toEqual([
      ...listIds('history', 1, 5),
      ...listIds('history', 8, 12),
    ]);
  });

  test('of a mastered chapter asks the least recently answered', () => {
    expect(selectDrillIds({ correctIds: [...listIds('history', 1, 12), 'history-1'] })).toEqual(
      listIds('history', 2, 11),
    );
  });
});

test('a round of the mistakes deck has at most ten questions', () => {
  const progress = buildProgress({ wrongIds: listIds('history', 1, 12) });
  expect(selectMistakeQuestions(SAMPLE_BANK, progress)).toHaveLength(10);
});
