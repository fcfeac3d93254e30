import { insertAnswerRow } from '../../src/utils/database/queries/answers';
import { upsertQuestionProgressRow } from '../../src/utils/database/queries/questionProgress';
import { upsertTripRows } from '../../src/utils/database/queries/trips';
import { addDays } from '../../src/utils/dates/isoDate';
import { applyAnswer, type QuestionProgress } from '../../src/utils/practice/progress';
import { loadQuestionBank } from '../../src/utils/practice/questionBank';
import { attachDocument } from '../../src/utils/store/documentActions';
import { loadRecords } from '../../src/utils/store/records';
import type { Runtime } from '../../src/utils/store/runtime';
import { SAMPLE_PDF } from './sampleFiles';
import { addSamplePerson, SCENARIO_DATE } from './scenario';

const LONG_DESTINATION = 'Buenos Aires, Montevideo, Santiago de Chile and the south of Patagonia';

function insertTrips(
  { database, services }: Runtime,
  personIds: string[],
  tripCount: number,
  spanDays: number,
) {
  const intervalDays = Math.floor(spanDays / tripCount);
  database.transaction((transaction) => {
    for (let index = 0; index < tripCount; index += 1) {
      const startDate = addDays(SCENARIO_DATE, -intervalDays * (index + 1));
      upsertTripRows(transaction, {
        id: services.createId(),
        startDate,
        endDate: addDays(startDate, index % Math.ceil(intervalDays / 3)),
        kind: 'visit',
        destination: index % 7 === 0 ? LONG_DESTINATION : 'Munich',
        participantIds: personIds.slice(0, 1 + (index % 2)),
      });
    }
  });
}

/** Cycles through the bank, with every fifth answer wrong. */
function insertAnswers({ database, services }: Runtime, personId: string, answerCount: number) {
  const bankIds = [...loadQuestionBank().questionsById.keys()];
  const cycles = Array.from({ length: Math.ceil(answerCount / bankIds.length) }, () => bankIds);
  const progress = new Map<string, QuestionProgress>();
  database.transaction((transaction) => {
    for (const [index, questionId] of cycles.flat().slice(0, answerCount).entries()) {
      const answeredAt = new Date(Date.parse('2026-01-01') + index * 60_000).toISOString();
      const answer = {
        id: services.createId(),
        personId,
        questionId,
        answeredAt,
        isCorrect: index % 5 !== 0,
      };
      insertAnswerRow(transaction, answer);
      progress.set(questionId, applyAnswer(progress.get(questionId), answer));
    }
    progress.forEach((entry) => upsertQuestionProgressRow(transaction, entry));
  });
}

/** Two people with `scale` times 200 trips, 5,000 answers and 30 documents between them. */
export async function addLongHistory(runtime: Runtime, scale = 1): Promise<void> {
  const tripCount = 200 * scale;
  const spanDays = Math.max(3285, tripCount * 4);
  const arrivalDate = addDays(SCENARIO_DATE, -spanDays);
  const personIds = ['A first adult with an unusually long name', null].map(
    (name) => addSamplePerson(runtime, { name, arrivalDate, permits: [['B', arrivalDate]] }).id,
  );
  insertTrips(runtime, personIds, tripCount, spanDays);
  for (const personId of personIds) {
    for (let index = 0; index < 15 * scale; index += 1) {
      await attachDocument(runtime, personId, 'cleanRecord', SAMPLE_PDF);
    }
  }
  for (const personId of personIds) insertAnswers(runtime, personId, 2500 * scale);
  runtime.store.setState(loadRecords(runtime.database));
}
