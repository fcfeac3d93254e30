import { countDaysBetween } from '../../src/utils/dates/isoDate';
import { listPermitGaps } from '../../src/utils/permits/permitGaps';
import { calculateResidence } from '../../src/utils/residence/calculateResidence';
import { listSumTerms } from '../../src/utils/residence/residenceSum';
import { buildTimeline } from '../../src/utils/residence/timeline';
import { countDaysByYear } from '../../src/utils/residence/yearlyDays';
import { assertForAllHistories } from './historyArbitrary';

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

test('the order of trips and permits does not change the result', () => {
  assertForAllHistories((history, today) => {
    const reversedHistory = {
      ...history,
      trips: history.trips.toReversed(),
      permits: history.permits.toReversed(),
    };
    expect(calculateResidence(reversedHistory, today)).toEqual(calculateResidence(history, today));
  });
});

test('entering every trip twice does not change the result', () => {
  assertForAllHistories((history, today) => {
    const doubledHistory = { ...history, trips: [...history.trips, ...history.trips] };
    expect(calculateResidence(doubledHistory, today)).toEqual(calculateResidence(history, today));
  });
});

test('the terms of the sum add up to totalDays', () => {
  assertForAllHistories((history, today) => {
    const terms = listSumTerms(buildTimeline(history, today), { includesDoubling: true });
    expect(sumValues(terms.map((term) => term.days))).toBe(
      calculateResidence(history, today).totalDays,
    );
  });
});

test('the terms without doubling add up to undoubledDays', () => {
  assertForAllHistories((history, today) => {
    const terms = listSumTerms(buildTimeline(history, today), { includesDoubling: false });
    expect(sumValues(terms.map((term) => term.days))).toBe(
      calculateResidence(history, today).undoubledDays,
    );
  });
});

test('the chart accounts for every day since arrival', () => {
  assertForAllHistories((history, today) => {
    const yearTotals = countDaysByYear(buildTimeline(history, today)).map(
      (year) => year.counted + year.assumed + year.uncounted + year.abroad,
    );
    expect(sumValues(yearTotals)).toBe(countDaysBetween(history.arrivalDate, today));
  });
});

test('the gaps account for every assumed day', () => {
  assertForAllHistories((history, today) => {
    const gaps = listPermitGaps(buildTimeline(history, today));
    expect(sumValues(gaps.map((gap) => gap.assumedDays))).toBe(
      calculateResidence(history, today).assumedDays,
    );
  });
});
