import * as v from 'valibot';
import { ALERT_TYPES } from '../alerts/alertSetting';
import { areDatesInOrder, EARLIEST_DATE } from '../dates/dateSchemas';
import { isIsoDate } from '../dates/isoDate';
import { CANTON_CODES } from '../people/cantons';
import {
  DECISION_OUTCOMES,
  MARITAL_STATUSES,
  NATURALISATION_ROUTES,
  ROUTE_OVERRIDES,
  SPOUSE_CITIZENSHIP_ORIGINS,
} from '../people/person';
import { PERMIT_TYPES } from '../permits/permit';
import { MARK_STATUSES, REQUIREMENT_KINDS } from '../requirements/requirement';
import { TRIP_KINDS } from '../trips/trip';

// These schemas must accept every record that the app can store, on any later date. Unlike the
// forms' schemas, they never depend on `today`. Each message is a `RecordFault`.

const LATEST_DATE = '2999-12-31';
const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const idSchema = v.pipe(v.string(), v.nonEmpty());
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const cantonSchema = v.nullable(v.picklist(CANTON_CODES));
const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => new Date(text).toJSON() === text, 'invalidDate'),
);

export const dateSchema = v.pipe(
  v.string(),
  v.check((text) => isIsoDate(text) && text >= EARLIEST_DATE && text <= LATEST_DATE, 'invalidDate'),
);

export const personSchema = v.object({
  id: idSchema,
  name: v.nullable(v.string()),
  arrivalDate: v.nullable(dateSchema),
  birthDate: v.nullable(dateSchema),
  canton: cantonSchema,
  maritalStatus: v.nullable(v.picklist(MARITAL_STATUSES)),
  hasSwissSpouse: v.nullable(v.boolean()),
  marriageDate: v.nullable(dateSchema),
  spouseCitizenshipOrigin: v.nullable(v.picklist(SPOUSE_CITIZENSHIP_ORIGINS)),
  routeOverride: v.picklist(ROUTE_OVERRIDES),
  hasEarlyCEligibility: v.boolean(),
  hasAppliedForCPermit: v.boolean(),
  confirmedYearsRoute: v.nullable(v.picklist(NATURALISATION_ROUTES)),
  filedDate: v.nullable(dateSchema),
  filedCanton: cantonSchema,
  decisionDate: v.nullable(dateSchema),
  decisionOutcome: v.nullable(v.picklist(DECISION_OUTCOMES)),
  createdAt: timestampSchema,
});

export const permitSchema = v.pipe(
  v.object({
    id: idSchema,
    personId: idSchema,
    type: v.picklist(PERMIT_TYPES),
    startDate: dateSchema,
    endDate: v.nullable(dateSchema),
    confirmedOn: v.nullable(dateSchema),
    isRenewalFiled: v.boolean(),
  }),
  v.check((permit) => areDatesInOrder(permit.startDate, permit.endDate), 'dateOrder'),
);

export const tripSchema = v.pipe(
  v.object({
    id: idSchema,
    startDate: dateSchema,
    endDate: v.nullable(dateSchema),
    kind: v.picklist(TRIP_KINDS),
    destination: v.string(),
    participantIds: v.pipe(
      v.array(idSchema),
      v.nonEmpty('unknownPerson'),
      v.check((ids) => new Set(ids).size === ids.length, 'duplicate'),
    ),
  }),
  v.check((trip) => areDatesInOrder(trip.startDate, trip.endDate), 'dateOrder'),
);

export const letterSchema = v.pipe(
  v.object({
    id: idSchema,
    personId: idSchema,
    receivedOn: dateSchema,
    summary: v.string(),
    replyDeadline: v.nullable(dateSchema),
    hasReminder: v.boolean(),
    isAnswered: v.boolean(),
  }),
  v.check((letter) => areDatesInOrder(letter.receivedOn, letter.replyDeadline), 'dateOrder'),
);

export const requirementMarkSchema = v.object({
  personId: idSchema,
  kind: v.picklist(REQUIREMENT_KINDS),
  status: v.picklist(MARK_STATUSES),
  note: v.string(),
});

export const dismissedStepSchema = v.object({ personId: idSchema, dismissalId: idSchema });

export const documentSchema = v.object({
  id: idSchema,
  personId: idSchema,
  requirementKind: v.picklist(REQUIREMENT_KINDS),
  fileName: v.string(),
  mimeType: v.string(),
  expiresOn: v.nullable(dateSchema),
  addedOn: dateSchema,
});

export const missingFileSchema = v.object({
  id: idSchema,
  personId: idSchema,
  requirementKind: v.nullable(v.picklist(REQUIREMENT_KINDS)),
  fileName: v.nullable(v.string()),
});

export const passportDetailsSchema = v.object({
  personId: idSchema,
  name: v.string(),
  photoId: v.nullable(idSchema),
  photoMimeType: v.nullable(v.string()),
});

export const alertSettingSchema = v.object({
  type: v.picklist(ALERT_TYPES),
  isEnabled: v.boolean(),
  time: v.nullable(v.pipe(v.string(), v.regex(CLOCK_TIME_PATTERN))),
});

export const answerSchema = v.object({
  id: idSchema,
  personId: idSchema,
  questionId: idSchema,
  isCorrect: v.boolean(),
  answeredAt: timestampSchema,
});

export const questionProgressSchema = v.object({
  personId: idSchema,
  questionId: idSchema,
  lastAnsweredAt: timestampSchema,
  consecutiveCorrectCount: countSchema,
  isInMistakesDeck: v.boolean(),
});

export const dailyQuestionSchema = v.object({
  personId: idSchema,
  position: countSchema,
  date: dateSchema,
  questionId: idSchema,
  isCorrect: v.nullable(v.boolean()),
});
