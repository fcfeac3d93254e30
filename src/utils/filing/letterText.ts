import type { IsoDate } from '../dates/isoDate';
import { t } from '../i18n/i18n';
import type { Letter } from './letter';

export function formatReplyCountdown(remainingDays: number): string {
  return remainingDays < 0
    ? t('filing.letters.replyOverdue')
    : t('filing.letters.replyWithin', { count: remainingDays });
}

export function describeReplyState(
  { replyDeadline: date, isAnswered }: Letter,
  today: IsoDate,
): string {
  if (!date) return t('filing.letters.noReply');
  if (isAnswered) return t('filing.letters.answered');
  return t(date < today ? 'filing.letters.overdue' : 'filing.letters.replyBy', { date });
}
