import { addDays, type IsoDate } from '../dates/isoDate';
import { assessEligibility, type Eligibility } from '../eligibility/assessEligibility';
import { getDisplayName } from '../people/getDisplayName';
import type { Person } from '../people/person';
import { selectDailySession } from '../store/practiceSelectors';
import type { AppState } from '../store/runtime';
import { selectCurrentPerson, selectEligibility } from '../store/selectors';
import { describeDailyQuestions } from './describeDailyQuestions';
import { describeLongestAbsence } from './describeLongestAbsence';
import { describeNews } from './describeNews';
import { describeResidence } from './describeResidence';
import {
  SNAPSHOT_FUTURE_DAY_COUNT,
  type WidgetContent,
  type WidgetDay,
  type WidgetSnapshot,
} from './widgetSnapshot';

type CountContents = Pick<WidgetDay, 'residence' | 'longestAbsence'>;

const countContentsCache = new WeakMap<Eligibility, Map<IsoDate, CountContents>>();

/** Assesses `date` once per `eligibility`, so an answer or a news refresh recounts nothing. */
export function describeCounts(eligibility: Eligibility, date: IsoDate): CountContents {
  const contentsByDate = countContentsCache.get(eligibility) ?? new Map<IsoDate, CountContents>();
  const cached = contentsByDate.get(date);
  if (cached) return cached;

  const eligibilityOnDate = assessEligibility(eligibility.profile, date);
  const contents = {
    residence: describeResidence(eligibilityOnDate),
    longestAbsence: describeLongestAbsence(eligibilityOnDate),
  };
  countContentsCache.set(eligibility, contentsByDate.set(date, contents));
  return contents;
}

/** What the app would show for `person` on each of `dates`, with no further input. */
export function buildWidgetDays(state: AppState, person: Person, dates: IsoDate[]): WidgetDay[] {
  const eligibility = selectEligibility(state, person);
  const personName = state.people.length > 1 ? getDisplayName(person, state.people) : null;
  const news = describeNews(state.newsItems[0]);
  const storedSessionDates = new Set(state.dailyQuestions.map((row) => row.date));
  let unstartedQuestions: WidgetContent | undefined;

  function describeSession(date: IsoDate): WidgetContent {
    const session = selectDailySession(state, person.id, date);
    return describeDailyQuestions(session, state.isTranslationVisible);
  }

  function getDailyQuestions(date: IsoDate): WidgetContent {
    if (storedSessionDates.has(date)) return describeSession(date);
    // The selection does not depend on the date, so all dates without a stored session share it.
    unstartedQuestions ??= describeSession(date);
    return unstartedQuestions;
  }

  return dates.map((date) => {
    const { residence, longestAbsence } = describeCounts(eligibility, date);
    return {
      date,
      residence: { ...residence, personName },
      longestAbsence: { ...longestAbsence, personName },
      dailyQuestions: { ...getDailyQuestions(date), personName },
      news,
    };
  });
}

export function listSnapshotDates(today: IsoDate): IsoDate[] {
  return Array.from({ length: SNAPSHOT_FUTURE_DAY_COUNT + 1 }, (_, offset) =>
    addDays(today, offset),
  );
}

/** The snapshot for the selected person, or null before onboarding. Loads the question bank. */
export function buildWidgetSnapshot(state: AppState): WidgetSnapshot | null {
  const person = selectCurrentPerson(state);
  if (!person) return null;
  return { days: buildWidgetDays(state, person, listSnapshotDates(state.today)) };
}
