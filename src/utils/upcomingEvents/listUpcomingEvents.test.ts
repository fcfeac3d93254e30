import {
  buildDocument,
  buildEligibility,
  buildLetter,
  buildPermit,
  buildTrip,
} from '../../../test/builders';
import { listUpcomingEvents } from './listUpcomingEvents';

function listEvents(overrides) {
  return listUpcomingEvents(buildEligibility(overrides)).map(({ date, kind }) => `${date} ${kind}`);
}

test('a permit’s three dates are listed in order', () => {
  expect(
    listEvents({ permits: [buildPermit('B', '2023-01-09', { endDate: '2027-04-09' })] }),
  ).toEqual([
    '2027-01-09 renewalWindowOpening',
    '2027-03-26 renewalDeadline',
    '2027-04-09 permitEnd',
  ]);
});

test('a filed renewal ends the permit’s events', () => {
  expect(
    listEvents({
      permits: [buildPermit('B', '2023-01-09', { endDate: '2027-04-09', isRenewalFiled: true })],
    }),
  ).toEqual([]);
});

test('an event 91 days ahead is left out', () => {
  expect(listEvents({ trips: [buildTrip('2027-04-01', '2027-04-10')] })).toEqual([]);
});

test.each([
  ['2027-02-08', ['2027-02-08 documentExpiry']],
  ['2027-02-09', []],
])('a document that expires on %s gives %j', (expiresOn, expectedEvents) => {
  expect(listEvents({ documents: [buildDocument({ expiresOn })] })).toEqual(expectedEvents);
});

test('an overdue reply stays on top', () => {
  const letters = [buildLetter({ replyDeadline: '2027-01-07' })];
  expect(listEvents({ letters, trips: [buildTrip('2027-01-10', '2027-01-12')] })).toEqual([
    '2027-01-07 replyDeadline',
    '2027-01-12 tripEnd',
  ]);
});

test('the last safe return date is listed while abroad', () => {
  expect(listEvents({ trips: [buildTrip('2026-08-01', null)] })).toEqual([
    '2027-01-30 lastSafeReturn',
  ]);
});

test('the projected completion is listed', () => {
  expect(listEvents({ person: { arrivalDate: '2017-02-01' } })).toEqual([
    '2027-01-30 residenceComplete',
  ]);
});

test('complete years are no event', () => {
  expect(listEvents({ person: { arrivalDate: '2010-01-01' } })).toEqual([]);
});

test('a move abroad without a return date has no completion event', () => {
  const trips = [buildTrip('2026-06-01', null, { kind: 'deregistered' })];
  expect(listEvents({ person: { arrivalDate: '2010-01-01' }, trips })).toEqual([]);
});
