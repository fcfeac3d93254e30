import { COUNTING_PERSON } from '../../../dev/scenarios/residenceScenarios';
import { addSamplePerson } from '../../../dev/scenarios/scenario';
import { buildLetter, TODAY } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { toLocalDate } from '../dates/localDate';
import { updateAlertSetting } from '../store/alertActions';
import { saveLetter } from '../store/letterActions';
import { recordAnswer } from '../store/practiceActions';
import { selectDailySession } from '../store/practiceSelectors';
import { createRuntime } from '../store/runtime';
import { ALERT_TYPES } from './alertSetting';
import { buildAlertSchedule } from './buildAlertSchedule';

let runtime;
let personId;

beforeEach(async () => {
  runtime = await createRuntime(await createFakeServices());
  personId = addSamplePerson(runtime, COUNTING_PERSON).id;
  for (const type of ALERT_TYPES) updateAlertSetting(runtime, type, { isEnabled: true });
});

const buildSchedule = () => buildAlertSchedule(runtime.store.getState());
const listAlerts = (type) => buildSchedule().filter((alert) => alert.type === type);
const listDates = (alerts) => alerts.map((alert) => toLocalDate(alert.triggerAt));
const getSession = (date) => selectDailySession(runtime.store.getState(), personId, date);

function addLetters(letterCount, overrides = {}) {
  for (let index = 0; index < letterCount; index += 1) {
    saveLetter(runtime, buildLetter({ id: `letter-${index}`, personId, ...overrides }));
  }
}

function answerDailyQuestions(answerCount) {
  for (const { question } of getSession(TODAY).slice(0, answerCount)) {
    recordAnswer(runtime, { personId, questionId: question.id, isCorrect: false });
  }
}

test('a deadline alerts ahead of time and on the day', () => {
  const alerts = buildSchedule().filter(({ title }) => title.startsWith('Extension deadline'));
  expect(listDates(alerts)).toEqual(['2027-03-22', '2027-04-02', '2027-04-05']);
});

test('alerts before today are left out', () => {
  addLetters(1, { replyDeadline: '2027-01-11' });
  expect(listAlerts('letters')).toMatchObject([
    { title: 'Reply deadline tomorrow' },
    { title: 'Reply deadline today' },
  ]);
});

test.each([{ hasReminder: false }, { isAnswered: true }])(
  'a letter with %j has no alert',
  (overrides) => {
    addLetters(1, overrides);
    expect(listAlerts('letters')).toEqual([]);
  },
);

test('no alert contains a letter’s summary', () => {
  addLetters(1, { summary: 'Debt register extract' });
  expect(JSON.stringify(buildSchedule())).not.toContain('Debt register');
});

test.each(['upcoming', 'letters', 'dailyQuestions'])('%s has no alerts while it is off', (type) => {
  addLetters(1);
  updateAlertSetting(runtime, type, { isEnabled: false });
  expect(listAlerts(type)).toEqual([]);
});

test('residence complete is a projection that does not mention filing', () => {
  const alert = buildSchedule().find(({ target }) => target.eventId === 'residenceComplete');
  expect(alert.title).toBe('Projection: residence complete today');
  expect(alert.body).not.toMatch(/\bfil(e|ing)\b/);
});

test('with two people, each alert names its person', () => {
  addSamplePerson(runtime, {});
  expect(listAlerts('dailyQuestions').slice(0, 2)).toMatchObject([
    { title: 'Me: Today’s five' },
    { title: 'Partner: Today’s five' },
  ]);
});

describe('the daily reminder', () => {
  test('continues for two weeks', () => {
    expect(listDates(listAlerts('dailyQuestions')).at(-1)).toBe('2027-01-23');
  });

  test('quotes the first unanswered question of its own day', () => {
    answerDailyQuestions(2);
    const [todayAlert, tomorrowAlert] = listAlerts('dailyQuestions');
    expect(todayAlert.body).toContain(getSession(TODAY)[2].question.promptDe);
    expect(tomorrowAlert.body).toContain(getSession('2027-01-10')[0].question.promptDe);
  });

  test('skips a day whose five are done', () => {
    answerDailyQuestions(5);
    expect(listDates(listAlerts('dailyQuestions'))[0]).toBe('2027-01-10');
  });
});

describe('with more alerts than iOS keeps', () => {
  test('the schedule has 60', () => {
    addLetters(20);
    expect(buildSchedule()).toHaveLength(60);
  });

  test('near deadlines displace daily reminders', () => {
    addLetters(14, { replyDeadline: '2027-03-01' });
    expect(listAlerts('letters')).toHaveLength(56);
  });

  test('distant deadlines do not displace daily reminders', () => {
    addLetters(20, { replyDeadline: '2027-12-01' });
    expect(listAlerts('dailyQuestions')).toHaveLength(15);
  });
});
