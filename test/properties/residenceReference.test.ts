import { calculateResidence } from '../../src/utils/residence/calculateResidence';
import { calculateSimplifiedResidence } from '../../src/utils/residence/calculateSimplifiedResidence';
import { hasFrequentAbsences } from '../../src/utils/residence/frequentAbsences';
import { findLastRecentRuleDate } from '../../src/utils/residence/projections';
import { buildTimeline } from '../../src/utils/residence/timeline';
import { calculateResidenceByDay } from '../reference/calculateResidenceByDay';
import { calculateSimplifiedResidenceByDay } from '../reference/calculateSimplifiedResidenceByDay';
import { findLastRecentRuleDateByDay } from '../reference/findLastRecentRuleDateByDay';
import { hasFrequentAbsencesByDay } from '../reference/hasFrequentAbsencesByDay';
import { assertForAllHistories } from './historyArbitrary';

test('ordinary residence equals the day-by-day reference', () => {
  assertForAllHistories((history, today) => {
    expect(calculateResidence(history, today)).toEqual(calculateResidenceByDay(history, today));
  });
});

test('simplified residence equals the day-by-day reference', () => {
  assertForAllHistories((history, today) => {
    expect(calculateSimplifiedResidence(buildTimeline(history, today))).toMatchObject(
      calculateSimplifiedResidenceByDay(history, today),
    );
  });
});

test('the last date of the three-year rule equals the day-by-day reference', () => {
  assertForAllHistories((history, today) => {
    expect(findLastRecentRuleDate(buildTimeline(history, today))).toBe(
      findLastRecentRuleDateByDay(history, today),
    );
  });
});

test('frequent absences equal the day-by-day reference', () => {
  assertForAllHistories((history, today) => {
    expect(hasFrequentAbsences(buildTimeline(history, today))).toBe(
      hasFrequentAbsencesByDay(history, today),
    );
  });
});
