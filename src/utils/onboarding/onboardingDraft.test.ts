import { EMPTY_DRAFT, listDraftPermits } from './onboardingDraft';

const currentPermit = { type: 'C', startDate: '2027-01-09', endDate: null };

function listPermits(arrivalDate, earlierType) {
  const earlierPermits = [{ type: earlierType, startDate: '2012-04-01', endDate: '2027-01-08' }];
  return listDraftPermits({
    ...EMPTY_DRAFT,
    answers: { arrivalDate },
    currentPermit,
    earlierPermits,
  });
}

test('an adjoining earlier permit of the same type becomes part of the current one', () => {
  expect(listPermits('2012-04-01', 'C')).toEqual([
    { type: 'C', startDate: '2012-04-01', endDate: null },
  ]);
});

test('an earlier permit of another type stays separate', () => {
  expect(listPermits('2012-04-01', 'B').map(({ type }) => type)).toEqual(['B', 'C']);
});

test('earlier permits are dropped once a changed arrival leaves no gap', () => {
  expect(listPermits('2027-01-09', 'B')).toEqual([currentPermit]);
});
