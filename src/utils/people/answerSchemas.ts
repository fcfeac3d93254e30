import * as v from 'valibot';
import { areDatesInOrder, createPastDateSchema } from '../dates/dateSchemas';
import type { IsoDate } from '../dates/isoDate';
import { createFilingSchema } from '../filing/filingSchemas';
import { t } from '../i18n/i18n';
import { CANTON_CODES } from './cantons';
import { MARITAL_STATUSES, SPOUSE_CITIZENSHIP_ORIGINS, type PersonAnswers } from './person';

// Each schema takes one question's form values and outputs its part of PersonAnswers.

export const MAX_NAME_LENGTH = 60;

const cantonSchema = v.nullable(v.picklist(CANTON_CODES));
/** A date field that the answer "no" hides. Its value is dropped. */
const hiddenDateSchema = v.nullable(v.string());

export const nameAnswerSchema = v.object({
  name: v.pipe(
    v.string(),
    v.trim(),
    v.transform((name) => name || null),
  ),
});

export const cantonAnswerSchema = v.object({ canton: cantonSchema });

export const maritalAnswerSchema = v.pipe(
  v.object({
    maritalStatus: v.nullable(v.picklist(MARITAL_STATUSES)),
    hasSwissSpouse: v.nullable(v.boolean()),
  }),
  v.transform(({ maritalStatus, hasSwissSpouse }) => ({
    maritalStatus,
    hasSwissSpouse: maritalStatus === 'notMarried' ? null : hasSwissSpouse,
  })),
);

export function createArrivalAnswerSchema({ birthDate, filedDate }: PersonAnswers, today: IsoDate) {
  return v.object({
    arrivalDate: v.pipe(
      createPastDateSchema(today),
      v.check((date) => areDatesInOrder(birthDate, date), t('validation.arrivalBeforeBirth')),
      v.check((date) => areDatesInOrder(date, filedDate), t('validation.arrivalAfterFiling')),
    ),
  });
}

export function createBirthAnswerSchema({ arrivalDate }: PersonAnswers, today: IsoDate) {
  const birthDate = v.pipe(
    createPastDateSchema(today),
    v.check((date) => areDatesInOrder(date, arrivalDate), t('validation.birthAfterArrival')),
  );
  return v.pipe(
    v.variant('wasMinorResident', [
      v.object({ wasMinorResident: v.literal(false), birthDate: hiddenDateSchema }),
      v.object({ wasMinorResident: v.literal(true), birthDate }),
    ]),
    v.transform((values) => ({ birthDate: values.wasMinorResident ? values.birthDate : null })),
  );
}

export function createSpouseAnswerSchema({ birthDate }: PersonAnswers, today: IsoDate) {
  return v.object({
    marriageDate: v.nullable(
      v.pipe(
        createPastDateSchema(today),
        v.check((date) => areDatesInOrder(birthDate, date), t('validation.weddingBeforeBirth')),
      ),
    ),
    spouseCitizenshipOrigin: v.nullable(v.picklist(SPOUSE_CITIZENSHIP_ORIGINS)),
  });
}

export function createFilingAnswerSchema(answers: PersonAnswers, today: IsoDate) {
  return v.pipe(
    v.variant('hasFiled', [
      v.object({
        hasFiled: v.literal(false),
        filedDate: hiddenDateSchema,
        filedCanton: cantonSchema,
      }),
      v.object({ hasFiled: v.literal(true), ...createFilingSchema(answers, today).entries }),
    ]),
    v.transform(({ hasFiled, ...filing }) =>
      hasFiled ? filing : { filedDate: null, filedCanton: null },
    ),
  );
}
