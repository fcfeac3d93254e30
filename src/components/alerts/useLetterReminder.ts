import { useTranslation } from 'react-i18next';
import { isAlertEnabled } from '../../utils/alerts/alertSetting';
import { EVENT_ALERT_TIME, findNextReplyAlertDate } from '../../utils/alerts/eventAlerts';
import type { IsoDate } from '../../utils/dates/isoDate';
import type { Letter } from '../../utils/filing/letter';
import { enableAlerts } from '../../utils/store/alertActions';
import { useRunAction } from '../runtime/useRunAction';
import { useAppStore, useRuntime } from '../runtime/useRuntime';
import { useShowToast } from '../ui/OverlayProvider';

/** The logic of "Remind me" on the letter form. */
export function useLetterReminder() {
  const { t } = useTranslation('translation', { keyPrefix: 'filing.letterForm.reminder' });
  const { services } = useRuntime();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const isDenied = useAppStore((state) => state.alertStatus.permission === 'denied');
  const isEnabled = useAppStore((state) => isAlertEnabled(state.alertSettings, 'letters'));

  /** Null if the letter needs no reply, or if it is too late for an alert. */
  function findAlertDate(letter: Pick<Letter, 'replyDeadline' | 'isAnswered'>): IsoDate | null {
    if (!letter.replyDeadline || letter.isAnswered) return null;
    return findNextReplyAlertDate(letter.replyDeadline, services.getNow());
  }

  function describeReminder(date: IsoDate): string {
    if (isDenied) return t('blocked');
    return t(isEnabled ? 'nextAlert' : 'firstAlert', { date, time: EVENT_ALERT_TIME });
  }

  function enableReminders(): Promise<boolean> {
    return runAction(async (runtime) => {
      const permission = await enableAlerts(runtime, 'letters');
      if (permission === 'denied') showToast({ kind: 'error', message: t('denied') });
    }, t('failed'));
  }

  return { findAlertDate, describeReminder, enableReminders };
}
