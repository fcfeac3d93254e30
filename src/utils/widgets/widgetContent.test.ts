import { buildTrip, TODAY } from '../../../test/builders';
import { buildWidgetState, NEWS_ITEM } from '../../../test/widgetBuilders';
import { selectNextDailyQuestion } from '../store/practiceSelectors';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';
import { getWidgetContent } from './widgetContent';

const PAST_TRIP = buildTrip('2026-03-01', '2026-03-20');
const LONG_TRIP = buildTrip('2025-01-01', '2025-07-19');

function buildContent(kind, overrides = {}, date = TODAY) {
  return getWidgetContent(buildWidgetSnapshot(buildWidgetState(overrides)), kind, date);
}

test('residence shows the counted days against the required days', () => {
  expect(buildContent('residence')).toMatchObject({
    figure: { value: '1,461', unit: 'of 3,650 days' },
    summary: '1,461 of 3,650 days',
    progressSegments: [1461 / 3650],
  });
});

test('residence asks for a missing arrival date', () => {
  expect(buildContent('residence', { person: { arrivalDate: null } })).toMatchObject({
    figure: null,
    headline: 'Add your arrival date',
  });
});

test('residence says when an interruption is under way', () => {
  const trips = [buildTrip('2026-01-01', null)];
  expect(buildContent('residence', { trips }).title).toBe('Count interrupted');
});

test('the longest absence is shown against its limit', () => {
  expect(buildContent('longestAbsence', { trips: [PAST_TRIP] })).toMatchObject({
    figure: { value: '20', unit: 'days · limit 183' },
    progressSegments: [20 / 183],
  });
});

test('an absence over the limit says so in words and colour', () => {
  expect(buildContent('longestAbsence', { trips: [LONG_TRIP] })).toMatchObject({
    figure: { value: '200', unit: 'days · over limit' },
    progressSegments: [1],
    palette: { accent: 'accent' },
  });
});

test('an absence for work or study has the longer limit', () => {
  const trips = [{ ...LONG_TRIP, kind: 'workOrStudy' }];
  expect(buildContent('longestAbsence', { trips }).figure.unit).toBe('days · limit 365');
});

test('the daily questions quote the next question with its translation', () => {
  const { promptDe, promptEn } = selectNextDailyQuestion(buildWidgetState(), 'person-1', TODAY);
  expect(buildContent('dailyQuestions')).toMatchObject({ headline: promptDe, detail: promptEn });
});

test('a translation that is hidden in the app is hidden in the widget', () => {
  expect(buildContent('dailyQuestions', { isTranslationVisible: false }).detail).toBeNull();
});

test('news shows the newest story with its outlet and date', () => {
  const newsItems = [NEWS_ITEM, { ...NEWS_ITEM, title: 'An older story' }];
  expect(buildContent('news', { newsItems })).toMatchObject({
    headline: 'A new rule for permits',
    detail: expect.stringMatching(/^The\sLocal · 8\sJan\s2027$/),
  });
});

test('news marks a paywalled story', () => {
  const newsItems = [{ ...NEWS_ITEM, isPaywalled: true }];
  expect(buildContent('news', { newsItems }).detail).toContain('May need a subscription');
});

test.each(['residence', 'longestAbsence', 'dailyQuestions'])('the %s figure is private', (kind) => {
  expect(buildContent(kind, { trips: [PAST_TRIP] }).isPrivate).toBe(true);
});

test.each(['2027-01-08', '2027-02-09'])(
  '%s lies outside the snapshot and has no figure',
  (date) => {
    expect(buildContent('residence', {}, date)).toMatchObject({
      figure: null,
      headline: 'Open Passweg',
    });
  },
);
