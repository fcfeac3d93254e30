import {
  array,
  assert,
  constantFrom,
  integer,
  oneof,
  option,
  property,
  record,
  string,
} from 'fast-check';
import { addDays, compareDates } from '../../src/utils/dates/isoDate';
import { decodeUtf8 } from '../../src/utils/files/textFiles';
import { createTripsFile } from '../../src/utils/trips/formatTripsCsv';
import { parseTripsCsv } from '../../src/utils/trips/parseTripsCsv';
import { TRIP_KINDS } from '../../src/utils/trips/trip';
import { TODAY } from '../builders';

const syntaxArbitrary = constantFrom(
  ...'=+-@\'",;\t\n ',
  'Total',
  'End',
  ';1.2.2023;',
  '03/04/2024',
);
const tripArbitrary = record({
  daysAgo: integer({ min: 0, max: 20_000 }),
  extraDays: option(integer({ min: 0, max: 800 })),
  destination: oneof(string({ unit: 'grapheme' }), string({ unit: syntaxArbitrary })),
  kind: constantFrom(...TRIP_KINDS),
}).map(({ daysAgo, extraDays, destination, kind }) => ({
  startDate: addDays(TODAY, -daysAgo),
  endDate: extraDays === null ? null : addDays(TODAY, extraDays - daysAgo),
  destination: destination.trim(),
  kind,
}));

test('exported trips import again unchanged', () => {
  const roundTrip = property(array(tripArbitrary, { minLength: 1 }), (trips) => {
    const text = decodeUtf8(createTripsFile(trips, TODAY).bytes);
    expect(parseTripsCsv(text, { today: TODAY })).toEqual({
      trips: [...trips].sort((first, second) => compareDates(first.startDate, second.startDate)),
      errors: [],
    });
  });
  assert(roundTrip, { seed: 1848, numRuns: 1000 });
});
