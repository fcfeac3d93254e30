import {
  buildDocument,
  buildEligibility,
  buildLetter,
  buildMarks,
  buildPermit,
  buildTrip,
} from '../../../test/builders';
import { findNextStep } from './findNextStep';

/** Without overrides, no step applies but today's five. */
function findStep(overrides) {
  const trips = [buildTrip('2026-06-01', '2026-06-20')];
  return findNextStep(buildEligibility({ trips, requirementMarks: buildMarks(), ...overrides }));
}

function buildBPermits(endDate) {
  return [buildPermit('B', '2023-01-09', { endDate })];
}

const openTrip = buildTrip('2026-08-01', null);
const expiredDocument = buildDocument({ expiresOn: '2027-01-08' });

test.each([
  [
    'a reply comes before the return date',
    { letters: [buildLetter()], trips: [openTrip] },
    'replyToLetter',
  ],
  [
    'the return date comes before the permit',
    { trips: [openTrip], permits: buildBPermits('2026-12-31') },
    'returnInTime',
  ],
  [
    'a return date 31 days off is no step',
    { trips: [buildTrip('2026-08-11', null)] },
    'dailyQuestions',
  ],
  [
    'an expired permit comes before its gap',
    { permits: buildBPermits('2025-12-31') },
    'permitExpired',
  ],
  ['a window 14 days off is a step', { permits: buildBPermits('2027-04-23') }, 'renewPermit'],
  ['a window 15 days off is no step', { permits: buildBPermits('2027-04-24') }, 'dailyQuestions'],
  [
    'a long absence asks to confirm the permit',
    { trips: [buildTrip('2025-01-01', '2025-09-30')] },
    'confirmPermit',
  ],
  [
    'a missing arrival comes before a missing permit',
    { person: { arrivalDate: null }, permits: [] },
    'addArrival',
  ],
  [
    'a missing permit comes before a document',
    { permits: [], documents: [expiredDocument] },
    'addPermit',
  ],
  ['91 assumed days are a step', { permits: [buildPermit('B', '2023-04-10')] }, 'fillGaps'],
  ['90 assumed days are no step', { permits: [buildPermit('B', '2023-04-09')] }, 'dailyQuestions'],
  [
    'a document comes before the C permit',
    { person: { arrivalDate: '2015-01-01' }, documents: [expiredDocument] },
    'replaceDocument',
  ],
  [
    'ten years on B lead to the C permit',
    { person: { arrivalDate: '2015-01-01' } },
    'requestCPermit',
  ],
  [
    'five years on B lead to the early check',
    { person: { arrivalDate: '2022-01-09' } },
    'checkEarlyCPermit',
  ],
  ['missing trips come before requirements', { trips: [], requirementMarks: [] }, 'addTrips'],
  [
    'statutory years lead to the commune',
    { person: { arrivalDate: '2017-01-01' }, permits: [buildPermit('C', '2017-01-01')] },
    'confirmYears',
  ],
  [
    'met requirements lead to filing',
    { person: { arrivalDate: '2010-01-01' }, permits: [buildPermit('C', '2010-01-01')] },
    'readyToFile',
  ],
  [
    'requirements drop out after filing',
    { person: { filedDate: '2026-09-14' }, requirementMarks: [] },
    'dailyQuestions',
  ],
  [
    'the permit still matters after filing',
    { person: { filedDate: '2026-09-14' }, permits: buildBPermits('2027-03-01') },
    'renewPermit',
  ],
  [
    'an approval leads to the passport',
    { person: { filedDate: '2026-09-14', decisionOutcome: 'approved' } },
    'applyForPassport',
  ],
  [
    'a dismissed step is passed over',
    { trips: [], dismissedStepIds: ['addTrips'] },
    'dailyQuestions',
  ],
])('%s', (_name, overrides, expectedKind) => {
  expect(findStep(overrides).kind).toBe(expectedKind);
});

test('an unknown requirement comes before an earlier unmet one', () => {
  const requirementMarks = buildMarks({ languageSpoken: 'notMet', cleanRecord: 'unknown' });
  expect(findStep({ requirementMarks })).toEqual({
    kind: 'markRequirement',
    requirementKind: 'cleanRecord',
  });
});

test('gaps that decide the requirement cannot be dismissed', () => {
  const permits = [buildPermit('C', '2020-01-01')];
  expect(
    findStep({ person: { arrivalDate: '2010-01-01' }, permits, dismissedStepIds: ['fillGaps'] })
      .kind,
  ).toBe('fillGaps');
});

test('a refusal leads to the appeal deadline', () => {
  const person = { filedDate: '2026-09-14', decisionOutcome: 'refused' };
  expect(findStep({ person }).kind).toBe('checkAppealDeadline');
});
