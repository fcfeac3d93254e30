import { buildEligibility, buildPermit, buildTrip } from '../../../test/builders';
import { describeReadyDate } from './describeReadyDate';

function describeOrdinaryDate(permitType, arrivalDate, { person = {}, trips = [] } = {}) {
  const permits = [buildPermit(permitType, arrivalDate)];
  const eligibility = buildEligibility({ person: { arrivalDate, ...person }, permits, trips });
  return describeReadyDate(eligibility, 'ordinary').replaceAll('\u00a0', ' ');
}

test('3,650 days wait for the tenth anniversary', () => {
  expect(describeOrdinaryDate('C', '2017-01-11')).toBe('11 Jan 2027');
});

test('complete years on B wait for the C permit', () => {
  expect(describeOrdinaryDate('B', '2015-01-01')).toBe('Once you hold a C');
});

test('years that the authority confirmed are ready now', () => {
  const options = {
    person: { confirmedYearsRoute: 'ordinary' },
    trips: [buildTrip('2023-01-10', '2023-04-20')],
  };
  expect(describeOrdinaryDate('C', '2016-12-01', options)).toBe('Now');
});

test('a move abroad without a return date gives no date', () => {
  const trips = [buildTrip('2026-06-01', null, { kind: 'deregistered' })];
  expect(describeOrdinaryDate('C', '2010-01-01', { trips })).toBe('No date yet');
});
