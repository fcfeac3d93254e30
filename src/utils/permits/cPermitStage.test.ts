import { buildPermit, buildTrip, TODAY } from '../../../test/builders';
import { buildTimeline } from '../residence/timeline';
import { countTowardCPermit } from './cPermitStage';

function countYears(
  permits,
  { trips = [], isEarly = false, arrivalDate = permits[0].startDate } = {},
) {
  return countTowardCPermit(buildTimeline({ arrivalDate, permits, trips }, TODAY), isEarly);
}

const lThenB = [buildPermit('L', '2019-03-01'), buildPermit('B', '2020-03-01')];

test('time on L counts toward the standard ten years', () => {
  expect(countYears(lThenB)).toMatchObject({ countedMonths: 94, requestDate: '2029-03-01' });
});

test('the early rule counts five years on B alone', () => {
  expect(countYears(lThenB, { isEarly: true })).toMatchObject({
    countedMonths: 82,
    requestDate: '2025-03-01',
  });
});

test('short trips are included', () => {
  expect(countYears(lThenB, { trips: [buildTrip('2023-02-01', '2023-04-15')] }).requestDate).toBe(
    '2029-03-01',
  );
});

test('an interruption is left out of the ten years', () => {
  const trips = [buildTrip('2021-01-01', '2021-01-31', { kind: 'deregistered' })];
  expect(countYears(lThenB, { trips }).requestDate).toBe('2029-04-01');
});

test('an interruption restarts the last five years', () => {
  expect(countYears(lThenB, { trips: [buildTrip('2025-01-01', '2025-08-31')] }).requestDate).toBe(
    '2030-09-01',
  );
});

test.each([
  ['exactly two years keeps', '2019-12-31', '2026-01-01'],
  ['more than two years drops', '2020-01-01', '2030-01-02'],
])('an interruption of %s the earlier time', (_description, endDate, expectedDate) => {
  const count = countYears([buildPermit('B', '2014-01-02')], {
    trips: [buildTrip('2018-01-01', endDate)],
  });
  expect(count.requestDate).toBe(expectedDate);
});

test('time on N and F is left out', () => {
  const permits = [
    buildPermit('N', '2015-10-01'),
    buildPermit('F', '2017-06-01'),
    buildPermit('B', '2023-06-02'),
  ];
  expect(countYears(permits).requestDate).toBe('2033-06-02');
});

test('there is no date without a B permit', () => {
  expect(countYears([buildPermit('L', '2026-03-01')]).requestDate).toBeNull();
});

test('no permit counts as an assumed B', () => {
  expect(countYears([], { arrivalDate: '2021-01-09' })).toMatchObject({
    requestDate: '2031-01-09',
    includesAssumedDays: true,
  });
});
