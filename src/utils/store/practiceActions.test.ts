import { addSamplePerson } from '../../../dev/scenarios/scenario';
import { TODAY } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { deletePerson } from './personActions';
import { recordAnswer } from './practiceActions';
import { loadPracticeRecords } from './practiceRecords';
import {
  selectDailySession,
  selectNextDailyQuestion,
  selectRemainingDailyCount,
  selectSession,
} from './practiceSelectors';
import { createRuntime, refreshToday } from './runtime';

const TOMORROW = '2027-01-10';

let runtime;
let personId;

beforeEach(async () => {
  runtime = await createRuntime(await createFakeServices());
  personId = addSamplePerson(runtime, {}).id;
});

function recordMistake(questionId = 'politics-courts-001') {
  recordAnswer(runtime, { personId, questionId, isCorrect: false });
}

function getSessionIds(source = { kind: 'daily' }) {
  return selectSession(runtime.store.getState(), personId, source).map((item) => item.question.id);
}

test('a mistake in a drill does not change today’s five', () => {
  const expectedIds = getSessionIds();
  recordMistake();
  expect(getSessionIds()).toEqual(expectedIds);
});

test('the question quoted for tomorrow comes first tomorrow, even after a drill', () => {
  recordMistake();
  const quotedQuestion = selectNextDailyQuestion(runtime.store.getState(), personId, TOMORROW);
  runtime.services.setNow(new Date(2027, 0, 10, 9));
  refreshToday(runtime);
  recordMistake('society-work-001');
  expect(getSessionIds()[0]).toBe(quotedQuestion.id);
});

test('a drill excludes the unanswered questions of today’s five', () => {
  const dailyIds = getSessionIds();
  const drillIds = getSessionIds({ kind: 'drill', chapter: 'geography' });
  expect(drillIds.filter((id) => dailyIds.includes(id))).toEqual([]);
});

test('the remaining count is five again on the next day', () => {
  recordMistake(getSessionIds()[0]);
  const state = runtime.store.getState();
  expect([TODAY, TOMORROW].map((date) => selectRemainingDailyCount(state, personId, date))).toEqual(
    [4, 5],
  );
});

test('today’s five ignore a stored id that is not in the bank', () => {
  recordMistake();
  runtime.services.sqlite.run(
    "UPDATE daily_questions SET question_id = 'removed' WHERE position = 0",
  );
  expect(selectDailySession(loadPracticeRecords(runtime.database), personId, TODAY)).toHaveLength(
    4,
  );
});

test('repeated answers to a question load as one entry', () => {
  recordMistake();
  recordMistake();
  expect(loadPracticeRecords(runtime.database).progressByPerson.get(personId).size).toBe(1);
});

test('the store equals the database after an answer', () => {
  recordMistake(getSessionIds()[0]);
  expect(runtime.store.getState()).toMatchObject(loadPracticeRecords(runtime.database));
});

test.each(['answers', 'question_progress', 'daily_questions'])(
  'deleting the person empties %s',
  (table) => {
    recordMistake();
    deletePerson(runtime, personId);
    expect(runtime.services.sqlite.exec(`SELECT * FROM ${table}`)).toEqual([]);
  },
);
