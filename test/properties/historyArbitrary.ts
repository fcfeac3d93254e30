import {
  array,
  assert,
  constantFrom,
  integer,
  oneof,
  option,
  property,
  record,
  uniqueArray,
} from 'fast-check';
import { addDays } from '../../src/utils/dates/isoDate';
import { PERMIT_TYPES } from '../../src/utils/permits/permit';

const SEED = Number(process.env.PROPERTY_SEED ?? 20270109);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 500);

// Lengths cluster around the limits of three months, six months, one year and two years.
const tripLength = oneof(
  { weight: 5, arbitrary: integer({ min: 1, max: 40 }) },
  { weight: 2, arbitrary: integer({ min: 85, max: 130 }) },
  { weight: 2, arbitrary: integer({ min: 179, max: 186 }) },
  { weight: 1, arbitrary: integer({ min: 363, max: 368 }) },
  { weight: 1, arbitrary: integer({ min: 700, max: 760 }) },
);

// Offsets are days after arrival, except `gapDays`, which chains a trip to the one before it.
const tripOffsets = record({
  startOffset: integer({ min: -200, max: 6000 }),
  gapDays: option(integer({ min: -20, max: 3 }), { freq: 2 }),
  length: option(tripLength, { freq: 40 }),
  kind: constantFrom(
    'visit',
    'visit',
    'visit',
    'visit',
    'workOrStudy',
    'workOrStudy',
    'deregistered',
  ),
});

const permitOffsets = record({
  type: constantFrom('B', 'B', 'B', 'C', 'C', 'F', ...PERMIT_TYPES),
  startOffset: integer({ min: -100, max: 6200 }),
  length: option(integer({ min: 1, max: 2500 })),
  confirmationDelay: option(integer({ min: 0, max: 3000 }), { freq: 2 }),
});

function buildTrips(arrivalDate, offsets) {
  const trips = [];
  for (const { startOffset, gapDays, length, kind } of offsets) {
    const previousEndDate = trips.at(-1)?.endDate;
    const isChained = previousEndDate && gapDays !== null;
    const startDate = isChained
      ? addDays(previousEndDate, gapDays)
      : addDays(arrivalDate, startOffset);
    trips.push({ startDate, endDate: length ? addDays(startDate, length - 1) : undefined, kind });
  }
  return trips;
}

function buildPermit(arrivalDate, { type, startOffset, length, confirmationDelay }) {
  const startDate = addDays(arrivalDate, startOffset);
  return {
    type,
    startDate,
    endDate: length ? addDays(startDate, length - 1) : undefined,
    confirmedOn: confirmationDelay === null ? undefined : addDays(startDate, confirmationDelay),
  };
}

const historyArbitrary = record({
  arrivalOffset: integer({ min: 0, max: 3000 }),
  residenceDays: integer({ min: 0, max: 6000 }),
  ageInDaysAtArrival: option(integer({ min: 0, max: 8000 }), { freq: 2 }),
  permits: uniqueArray(permitOffsets, { maxLength: 4, selector: (permit) => permit.startOffset }),
  trips: array(tripOffsets, { maxLength: 10 }),
}).map(({ arrivalOffset, residenceDays, ageInDaysAtArrival, permits, trips }) => {
  const arrivalDate = addDays('2008-01-01', arrivalOffset);
  return {
    today: addDays(arrivalDate, residenceDays),
    history: {
      arrivalDate,
      birthDate:
        ageInDaysAtArrival === null ? undefined : addDays(arrivalDate, -ageInDaysAtArrival),
      permits: permits.map((permit) => buildPermit(arrivalDate, permit)),
      trips: buildTrips(arrivalDate, trips),
    },
  };
});

/** Runs `checkHistory(history, today)` on seeded random histories. */
export function assertForAllHistories(checkHistory) {
  assert(
    property(historyArbitrary, ({ history, today }) => checkHistory(history, today)),
    { seed: SEED, numRuns: RUN_COUNT },
  );
}
