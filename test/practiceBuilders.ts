import { applyAnswer } from '../src/utils/practice/progress';
import { CHAPTERS } from '../src/utils/practice/question';
import { createQuestionBank } from '../src/utils/practice/questionBank';

/** Twelve questions per chapter, with the ids `history-1` to `history-12` and so on. */
export const SAMPLE_BANK = createQuestionBank(
  CHAPTERS.flatMap((chapter) =>
    listIds(chapter, 1, 12).map((id) => ({ id, chapter, subchapter: chapter })),
  ),
);

export function listIds(chapter, firstNumber, lastNumber) {
  return Array.from(
    { length: lastNumber - firstNumber + 1 },
    (_, index) => `${chapter}-${firstNumber + index}`,
  );
}

export function getIds(questions) {
  return questions.map((question) => question.id);
}

/** The progress after answering `wrongIds` and then `correctIds`, one second apart. */
export function buildProgress({ wrongIds = [], correctIds = [] } = {}) {
  const progress = new Map();
  [...wrongIds, ...correctIds].forEach((questionId, index) => {
    const answer = {
      questionId,
      isCorrect: index >= wrongIds.length,
      answeredAt: new Date(index * 1000).toISOString(),
    };
    progress.set(questionId, applyAnswer(progress.get(questionId), answer));
  });
  return progress;
}
