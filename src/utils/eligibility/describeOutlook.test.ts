import { buildEligibility, buildPermit, buildTrip } from '../../../test/builders';
import { describeOutlook } from './describeOutlook';

function listOutlookLines(profileOverrides) {
  const { lines } = describeOutlook(buildEligibility(profileOverrides).residence, 'ordinary');
  return lines.map((line) => line.replaceAll('\u00a0', ' '));
}

test('a C permit that comes after the years is named with its date', () => {
  const permits = [buildPermit('F', '2017-01-09'), buildPermit('B', '2021-01-09')];
  expect(listOutlookLines({ person: { arrivalDate: '2017-01-09' }, permits })).toContain(
    'You also need a C permit. You can usually ask from 9 Jan 2031.',
  );
});

test('the projection of a move abroad without a return date states its assumption', () => {
  const trips = [buildTrip('2026-06-01', null, { kind: 'deregistered' })];
  expect(listOutlookLines({ person: { arrivalDate: '2010-01-01' }, trips })).toContain(
    'If you came back today, the projection would be 10 Jan 2027.',
  );
});

test('3,650 days before the tenth anniversary warn against filing', () => {
  const { residence } = buildEligibility({
    person: { arrivalDate: '2017-01-11' },
    permits: [buildPermit('C', '2017-01-11')],
  });
  expect(describeOutlook(residence, 'ordinary').statutoryLine).toMatch(
    /don’t file before 11\sJan\s2027/,
  );
});

test('a sooner statutory date does not follow the date of a later C permit', () => {
  const { residence } = buildEligibility({
    person: { arrivalDate: '2017-01-09' },
    permits: [buildPermit('F', '2017-01-09'), buildPermit('B', '2021-01-09')],
    trips: [buildTrip('2026-06-01', '2026-06-20')],
  });
  expect(describeOutlook(residence, 'ordinary').statutoryLine).toBeNull();
});
