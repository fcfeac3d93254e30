import { insertAnswerRow } from '../database/queries/answers';
import { replaceDailyQuestionRows, type DailyQuestion } from '../database/queries/dailyQuestions';
import { upsertQuestionProgressRow } from '../database/queries/questionProgress';
import { applyAnswer, getDeckChange, type Answer, type DeckChange } from '../practice/progress';
import { markAnswered } from '../practice/session';
import { selectDailySession, selectProgress } from './practiceSelectors';
import type { AppState, Runtime } from './runtime';

function buildDailyRows(state: AppState, answer: Answer): DailyQuestion[] {
  const session = selectDailySession(state, answer.personId, state.today);
  return markAnswered(session, answer.questionId, answer.isCorrect).map((item, position) => ({
    personId: answer.personId,
    position,
    date: state.today,
    questionId: item.question.id,
    isCorrect: item.isCorrect,
  }));
}

/**
 * Also stores today's five as picked before this answer. Only an answer can change the pick, so
 * this fixes the set for the day, whichever session the answer comes from.
 */
export function recordAnswer(
  { services, database, store }: Runtime,
  input: Omit<Answer, 'id' | 'answeredAt'>,
): DeckChange | null {
  const { personId, questionId } = input;
  const state = store.getState();
  const answer = { ...input, id: services.createId(), answeredAt: services.getNow().toISOString() };
  const previousProgress = selectProgress(state, personId);
  const previousEntry = previousProgress.get(questionId);
  const entry = applyAnswer(previousEntry, answer);
  const dailyRows = buildDailyRows(state, answer);

  database.transaction((transaction) => {
    insertAnswerRow(transaction, answer);
    upsertQuestionProgressRow(transaction, entry);
    replaceDailyQuestionRows(transaction, personId, dailyRows);
  });

  const progress = new Map(previousProgress).set(questionId, entry);
  const otherDailyRows = state.dailyQuestions.filter((row) => row.personId !== personId);
  store.setState({
    progressByPerson: new Map(state.progressByPerson).set(personId, progress),
    dailyQuestions: [...otherDailyRows, ...dailyRows],
  });
  return getDeckChange(previousEntry, entry);
}
