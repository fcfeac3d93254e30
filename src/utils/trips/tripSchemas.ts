import * as v from 'valibot';
import { areDatesInOrder, createDateSchema } from '../dates/dateSchemas';
import type { IsoDate } from '../dates/isoDate';
import { t } from '../i18n/i18n';
import { TRIP_KINDS, type TripFacts } from './trip';

export const MAX_DESTINATION_LENGTH = 120;

/** The dates and kind of a trip. `endDate` may be empty only if the user says they are still away. */
export function createTripFactsSchema(today: IsoDate) {
  const dateSchema = createDateSchema(today);
  return v.pipe(
    v.object({
      startDate: dateSchema,
      endDate: v.nullable(dateSchema),
      isStillAway: v.boolean(),
      kind: v.pipe(
        v.nullable(v.picklist(TRIP_KINDS)),
        v.picklist(TRIP_KINDS, t('validation.reasonRequired')),
      ),
    }),
    v.forward(
      v.check(
        ({ startDate, endDate, isStillAway }) =>
          endDate !== null || (isStillAway && startDate <= today),
        t('validation.tripEndRequired'),
      ),
      ['endDate'],
    ),
    v.forward(
      v.check(
        (trip) => areDatesInOrder(trip.startDate, trip.endDate),
        t('validation.tripEndBeforeStart'),
      ),
      ['endDate'],
    ),
    v.transform(({ startDate, endDate, kind }) => ({ startDate, endDate, kind })),
  );
}

export type TripFactsValues = v.InferInput<ReturnType<typeof createTripFactsSchema>>;

export function toTripFactsValues({
  startDate,
  endDate,
  kind,
}: Required<TripFacts>): TripFactsValues {
  return { startDate, endDate, kind, isStillAway: endDate === null };
}

export function createTripSchema(today: IsoDate) {
  return v.object({
    destination: v.pipe(v.string(), v.trim()),
    facts: createTripFactsSchema(today),
    participantIds: v.pipe(v.array(v.string()), v.nonEmpty(t('validation.participantRequired'))),
  });
}
