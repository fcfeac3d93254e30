import * as v from 'valibot';
import { areDatesInOrder, createDateSchema, createPastDateSchema } from '../dates/dateSchemas';
import type { IsoDate } from '../dates/isoDate';
import { t } from '../i18n/i18n';
import { CANTON_CODES } from '../people/cantons';
import { DECISION_OUTCOMES } from '../people/person';

export const MAX_SUMMARY_LENGTH = 500;

interface FilingBounds {
  arrivalDate: IsoDate | null;
  decisionDate?: IsoDate | null;
}

export function createFilingSchema(
  { arrivalDate, decisionDate = null }: FilingBounds,
  today: IsoDate,
) {
  return v.object({
    filedDate: v.pipe(
      createPastDateSchema(today),
      v.check((date) => areDatesInOrder(arrivalDate, date), t('validation.filingBeforeArrival')),
      v.check((date) => areDatesInOrder(date, decisionDate), t('validation.filingAfterDecision')),
    ),
    filedCanton: v.nullable(v.picklist(CANTON_CODES)),
  });
}

export function createDecisionSchema(filedDate: IsoDate | null, today: IsoDate) {
  return v.object({
    decisionOutcome: v.pipe(
      v.nullable(v.string()),
      v.picklist(DECISION_OUTCOMES, t('validation.answerRequired')),
    ),
    decisionDate: v.pipe(
      createPastDateSchema(today),
      v.check((date) => areDatesInOrder(filedDate, date), t('validation.decisionBeforeFiling')),
    ),
  });
}

export function createLetterSchema(today: IsoDate) {
  return v.pipe(
    v.object({
      receivedOn: createPastDateSchema(today),
      summary: v.pipe(v.string(), v.trim(), v.nonEmpty(t('validation.summaryRequired'))),
      replyDeadline: v.nullable(createDateSchema(today)),
      hasReminder: v.boolean(),
      isAnswered: v.boolean(),
    }),
    v.forward(
      v.check(
        (letter) => areDatesInOrder(letter.receivedOn, letter.replyDeadline),
        t('validation.replyBeforeLetter'),
      ),
      ['replyDeadline'],
    ),
  );
}
