import { toLocalInstant } from '../dates/clockTime';
import { addDays } from '../dates/isoDate';
import { t } from '../i18n/i18n';
import { selectNextDailyQuestion } from '../store/practiceSelectors';
import { filterByPerson } from '../store/recordLists';
import type { AppState } from '../store/runtime';
import type { TimedAlert } from './alert';
import { getReminderTime, isAlertEnabled } from './alertSetting';

const DAYS_AHEAD = 14;

/** One reminder for today and each of the next 14 days, except on a day whose five are done. */
export function listDailyAlerts(state: AppState, personId: string): TimedAlert[] {
  // Checked first, so that the question bank is not loaded without need.
  if (!isAlertEnabled(state.alertSettings, 'dailyQuestions')) return [];

  const dates = Array.from({ length: DAYS_AHEAD + 1 }, (_, index) => addDays(state.today, index));
  const storedDates = filterByPerson(state.dailyQuestions, personId).map((row) => row.date);
  // Only an answer changes the pick, so it is the same on every date without a stored set.
  const pickedQuestion = selectNextDailyQuestion(state, personId, addDays(state.today, DAYS_AHEAD));

  return dates.flatMap((date) => {
    const question = storedDates.includes(date)
      ? selectNextDailyQuestion(state, personId, date)
      : pickedQuestion;
    if (!question) return [];
    const { promptDe, promptEn } = question;
    return {
      id: `${personId}:dailyQuestions:${date}`,
      type: 'dailyQuestions',
      title: t('alerts.types.dailyQuestions.title'),
      body: state.isTranslationVisible ? `${promptDe}\n${promptEn}` : promptDe,
      target: { kind: 'dailyQuestions', personId },
      triggerAt: toLocalInstant(date, getReminderTime(state.alertSettings)),
    };
  });
}
