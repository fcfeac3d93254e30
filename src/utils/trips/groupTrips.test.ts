import { buildTrip, TODAY } from '../../../test/builders';
import { groupTrips } from './groupTrips';

test('groups run from under way over planned to the earliest year', () => {
  const trips = [
    buildTrip('2025-03-01', '2025-03-05'),
    buildTrip('2027-02-01', '2027-02-05'),
    buildTrip('2026-12-20', '2027-01-02'),
    buildTrip('2027-01-08', null),
  ];
  expect(groupTrips(trips, TODAY).map((group) => group.heading)).toEqual([
    'underWay',
    'planned',
    2026,
    2025,
  ]);
});

test('planned trips are listed soonest first', () => {
  const [group] = groupTrips(
    [buildTrip('2027-09-01', '2027-09-05'), buildTrip('2027-02-01', '2027-02-05')],
    TODAY,
  );
  expect(group.trips.map((trip) => trip.startDate)).toEqual(['2027-02-01', '2027-09-01']);
});
