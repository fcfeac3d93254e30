import { groupBy } from '../collections/groupBy';
import type { Chapter, Question, Subchapter } from './question';
import { QUESTION_FILES } from './questionFiles';

export interface QuestionBank {
  questionsById: ReadonlyMap<string, Question>;
  /** Consecutive questions come from different subchapters. */
  questionsByChapter: Record<Chapter, readonly Question[]>;
}

export function groupBySubchapter(questions: readonly Question[]): Map<Subchapter, Question[]> {
  return groupBy(questions, (question) => question.subchapter);
}

/** Spreads each subchapter evenly over the result, whatever its size. */
function interleaveSubchapters(questions: readonly Question[]): Question[] {
  return [...groupBySubchapter(questions).values()]
    .flatMap((group) => group.map((question, index) => ({ question, rank: index / group.length })))
    .sort((first, second) => first.rank - second.rank)
    .map(({ question }) => question);
}

export function createQuestionBank(questions: readonly Question[]): QuestionBank {
  function listChapterQuestions(chapter: Chapter) {
    return interleaveSubchapters(questions.filter((question) => question.chapter === chapter));
  }
  return {
    questionsById: new Map(questions.map((question) => [question.id, question])),
    questionsByChapter: {
      geography: listChapterQuestions('geography'),
      history: listChapterQuestions('history'),
      politics: listChapterQuestions('politics'),
      society: listChapterQuestions('society'),
    },
  };
}

let cachedBank: QuestionBank | undefined;

/** The first call evaluates every question file, so code on the startup path must not call it. */
export function loadQuestionBank(): QuestionBank {
  cachedBank ??= createQuestionBank(
    Object.values(QUESTION_FILES).flatMap((loadFile): Question[] => loadFile()),
  );
  return cachedBank;
}
