import * as v from 'valibot';
import { t } from '../i18n/i18n';
import { addYears, isIsoDate, type IsoDate } from './isoDate';

export const EARLIEST_DATE = '1900-01-01';
const MAX_YEARS_AHEAD = 20;

/** A required date from 1900 to 20 years after `today`. An empty date field holds null. */
export function createDateSchema(today: IsoDate) {
  return v.config(
    v.pipe(
      v.nullable(v.string()),
      v.string(t('validation.dateRequired')),
      v.check(isIsoDate, t('validation.dateInvalid')),
      v.minValue(EARLIEST_DATE, t('validation.dateTooEarly')),
      v.maxValue(addYears(today, MAX_YEARS_AHEAD), t('validation.dateTooLate')),
    ),
    { abortPipeEarly: true },
  );
}

/** A required date from 1900 to `today`. */
export function createPastDateSchema(today: IsoDate) {
  return v.pipe(createDateSchema(today), v.maxValue(today, t('validation.dateInFuture')));
}

/** True if either date is missing. */
export function areDatesInOrder(firstDate: IsoDate | null, secondDate: IsoDate | null): boolean {
  return !firstDate || !secondDate || firstDate <= secondDate;
}
