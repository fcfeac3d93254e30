import { listSumTerms } from './residenceSum';
import { buildTimeline } from './timeline';

function listTerms(type, trips) {
  const history = {
    arrivalDate: '2026-01-01',
    permits: [{ type, startDate: '2026-01-01' }],
    trips,
  };
  return listSumTerms(buildTimeline(history, '2027-01-01'), { includesDoubling: true });
}

test('a day abroad under an L permit is subtracted once', () => {
  expect(listTerms('L', [{ startDate: '2026-06-01', endDate: '2026-06-20' }])).toEqual([
    { kind: 'sinceArrival', days: 365 },
    { kind: 'permitWeight', permitType: 'L', days: -345 },
    { kind: 'abroad', days: -20 },
  ]);
});

test('a remaining half day gets its own term', () => {
  expect(listTerms('F', []).at(-1)).toEqual({ kind: 'rounding', days: -0.5 });
});
