import * as v from 'valibot';
import { areDatesInOrder, createDateSchema } from '../dates/dateSchemas';
import type { IsoDate } from '../dates/isoDate';
import { t } from '../i18n/i18n';
import { PERMIT_TYPES } from './permit';

/**
 * One permit beside the person's others, which start on `otherStartDates`. A current permit without
 * a `startDate` starts today.
 */
export function createPermitSchema(otherStartDates: readonly IsoDate[], today: IsoDate) {
  const dateSchema = v.nullable(createDateSchema(today));
  const isEarlierPermit = (startDate: IsoDate) =>
    otherStartDates.some((otherDate) => startDate < otherDate && otherDate <= today);
  return v.pipe(
    v.object({
      type: v.pipe(
        v.nullable(v.picklist(PERMIT_TYPES)),
        v.picklist(PERMIT_TYPES, t('validation.permitTypeRequired')),
      ),
      startDate: dateSchema,
      endDate: dateSchema,
    }),
    v.forward(
      v.check(
        ({ startDate, endDate }) => startDate !== null || areDatesInOrder(today, endDate),
        t('validation.permitStartRequired'),
      ),
      ['startDate'],
    ),
    v.transform((permit) => ({ ...permit, startDate: permit.startDate ?? today })),
    v.forward(
      v.check(
        ({ startDate }) => !otherStartDates.includes(startDate),
        t('validation.permitStartDuplicate'),
      ),
      ['startDate'],
    ),
    v.forward(
      v.check(
        ({ startDate, endDate }) => areDatesInOrder(startDate, endDate),
        t('validation.permitEndBeforeStart'),
      ),
      ['endDate'],
    ),
    v.forward(
      v.check(
        ({ startDate, endDate }) => endDate !== null || !isEarlierPermit(startDate),
        t('validation.permitEndRequired'),
      ),
      ['endDate'],
    ),
  );
}

export type PermitValues = v.InferInput<ReturnType<typeof createPermitSchema>>;

/** The permit that the person holds today. */
export function createCurrentPermitSchema(today: IsoDate) {
  return v.pipe(
    createPermitSchema([], today),
    v.forward(
      v.check(({ startDate }) => startDate <= today, t('validation.dateInFuture')),
      ['startDate'],
    ),
  );
}

/** The permits before the one that starts on `currentStartDate`, each checked against the others. */
export function createEarlierPermitsSchema(currentStartDate: IsoDate, today: IsoDate) {
  function createItemSchema(precedingPermits: readonly PermitValues[]) {
    const precedingStartDates = precedingPermits.flatMap((permit) => permit.startDate ?? []);
    return v.pipe(
      createPermitSchema([currentStartDate, ...precedingStartDates], today),
      v.forward(
        v.check(({ startDate }) => startDate < currentStartDate, t('validation.permitNotEarlier')),
        ['startDate'],
      ),
    );
  }

  return v.object({
    earlierPermits: v.lazy((input) => {
      const permits = input as PermitValues[];
      return v.tuple(permits.map((_, index) => createItemSchema(permits.slice(0, index))));
    }),
  });
}

export function createRenewalSchema(previousEndDate: IsoDate, today: IsoDate) {
  const message = t('validation.renewalNotLater', { date: previousEndDate });
  return v.object({
    endDate: v.pipe(createDateSchema(today), v.gtValue(previousEndDate, message)),
  });
}
