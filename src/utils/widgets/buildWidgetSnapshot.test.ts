import { buildDocument, buildLetter, buildTrip, TODAY } from '../../../test/builders';
import { buildWidgetState } from '../../../test/widgetBuilders';
import { selectDailySession } from '../store/practiceSelectors';
import { selectEligibility } from '../store/selectors';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';
import { describeLongestAbsence } from './describeLongestAbsence';
import { describeResidence } from './describeResidence';

// A move abroad restarts the simplified route's unbroken year, so the ordinary route becomes sooner.
const ROUTE_CHANGE = {
  person: {
    arrivalDate: '2017-06-01',
    maritalStatus: 'married',
    hasSwissSpouse: true,
    marriageDate: '2020-01-01',
    spouseCitizenshipOrigin: 'beforeWedding',
  },
  permits: [
    { id: 'permit-1', personId: 'person-1', type: 'C', startDate: '2017-06-01', endDate: null },
  ],
  trips: [buildTrip('2027-01-11', '2027-01-20', { kind: 'deregistered' })],
};

function buildDays(overrides = {}) {
  return buildWidgetSnapshot(buildWidgetState(overrides)).days;
}

function listFigures(days, kind, dayCount) {
  return days.slice(0, dayCount).map((day) => day[kind].figure?.value);
}

test('there is no snapshot without a person', () => {
  expect(buildWidgetSnapshot(buildWidgetState({ people: [] }))).toBeNull();
});

test('the snapshot covers today and the next 30 days', () => {
  const dates = buildDays().map((day) => day.date);
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([31, '2027-01-09', '2027-02-08']);
});

test('residence advances by one each day', () => {
  expect(listFigures(buildDays(), 'residence', 3)).toEqual(['1,461', '1,462', '1,463']);
});

test('residence stands still during a planned trip', () => {
  const days = buildDays({ trips: [buildTrip('2027-01-10', '2027-01-11')] });
  expect(listFigures(days, 'residence', 5)).toEqual(['1,461', '1,462', '1,462', '1,462', '1,463']);
});

test('a planned trip becomes the longest absence as its days pass', () => {
  const days = buildDays({ trips: [buildTrip('2027-01-10', '2027-01-11')] });
  expect(listFigures(days, 'longestAbsence', 5)).toEqual([undefined, undefined, '1', '2', '2']);
});

test('the route changes on the day on which the app would change it', () => {
  const days = buildDays(ROUTE_CHANGE).slice(1, 3);
  expect(days.map((day) => day.residence.figure.unit)).toEqual(['of 1,826 days', 'of 3,650 days']);
});

test.each([
  ['a planned trip', { trips: [buildTrip('2027-01-15', '2027-01-25')] }],
  ['a planned interruption', { trips: [buildTrip('2027-01-15', '2027-10-01')] }],
  ['an open trip that passes the limit', { trips: [buildTrip('2026-07-20', null)] }],
  ['residence that completes', { person: { arrivalDate: '2017-01-25' } }],
  ['a change of route', ROUTE_CHANGE],
])('with %s, each day has the figures of the app on that day', (_, overrides) => {
  const state = buildWidgetState(overrides);
  for (const day of buildWidgetSnapshot(state).days) {
    const eligibility = selectEligibility({ ...state, today: day.date }, state.people[0]);
    expect(day.residence).toEqual(describeResidence(eligibility));
    expect(day.longestAbsence).toEqual(describeLongestAbsence(eligibility));
  }
});

test('a new trip replaces the cached counts', () => {
  const state = buildWidgetState();
  buildWidgetSnapshot(state);
  const { days } = buildWidgetSnapshot({
    ...state,
    trips: [buildTrip('2026-03-01', '2026-03-20')],
  });
  expect(listFigures(days, 'residence', 2)).toEqual(['1,441', '1,442']);
});

test('a finished daily session is followed by five new questions', () => {
  const dailyQuestions = selectDailySession(buildWidgetState(), 'person-1', TODAY).map(
    ({ question }) => ({
      personId: 'person-1',
      date: TODAY,
      questionId: question.id,
      isCorrect: true,
    }),
  );
  expect(listFigures(buildDays({ dailyQuestions }), 'dailyQuestions', 2)).toEqual(['5/5', '5']);
});

test('with two people, the snapshot names and counts the selected one', () => {
  const [person] = buildWidgetState().people;
  const partner = { ...person, id: 'person-2', arrivalDate: '2026-01-09' };
  const [day] = buildDays({ people: [person, partner], selectedPersonId: 'person-2' });
  expect(day.residence).toMatchObject({ personName: 'Partner', figure: { value: '365' } });
});

test('documents and letters leave no trace in the snapshot', () => {
  expect(buildDays({ documents: [buildDocument()], letters: [buildLetter()] })).toEqual(
    buildDays(),
  );
});
