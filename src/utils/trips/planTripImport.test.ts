import { buildTrip } from '../../../test/builders';
import { planTripImport } from './planTripImport';

const ROW = { startDate: '2024-01-05', endDate: '2024-01-09', destination: 'Rome' };

function buildStoredTrip(personId) {
  return buildTrip(ROW.startDate, ROW.endDate, { id: personId, participantIds: [personId] });
}

test('a trip stored for one of two participants gains the other', () => {
  expect(planTripImport([ROW], [buildStoredTrip('a')], ['a', 'b'])).toMatchObject({
    newTrips: [],
    sharedTrips: [{ id: 'a', participantIds: ['a', 'b'] }],
  });
});

test('a trip stored separately for each participant is skipped', () => {
  const plan = planTripImport([ROW], [buildStoredTrip('a'), buildStoredTrip('b')], ['a', 'b']);
  expect(plan).toMatchObject({ newTrips: [], sharedTrips: [], storedTrips: [ROW] });
});

test('the trip of a person who was not chosen is no match', () => {
  expect(planTripImport([ROW], [buildStoredTrip('a')], ['b']).newTrips).toHaveLength(1);
});

test('a trip of another kind is no match', () => {
  const plan = planTripImport([{ ...ROW, kind: 'deregistered' }], [buildStoredTrip('a')], ['a']);
  expect(plan.newTrips).toHaveLength(1);
});

test('a repeated row is imported once', () => {
  expect(planTripImport([ROW, ROW], [], ['a'])).toMatchObject({
    newTrips: [ROW],
    repeatedTrips: [ROW],
  });
});

test('an exported open trip that has since ended is skipped', () => {
  expect(
    planTripImport([{ ...ROW, endDate: null }], [buildStoredTrip('a')], ['a']).newTrips,
  ).toEqual([]);
});
