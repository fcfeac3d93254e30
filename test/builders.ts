import { assessEligibility } from '../src/utils/eligibility/assessEligibility';
import { createPerson, EMPTY_ANSWERS } from '../src/utils/people/person';
import { MARKED_REQUIREMENT_KINDS } from '../src/utils/requirements/requirement';

export const TODAY = '2027-01-09';
const PERSON_ID = 'person-1';

export function buildPermit(type, startDate, overrides = {}) {
  const defaults = { endDate: null, confirmedOn: null, isRenewalFiled: false };
  return {
    id: `permit-${startDate}`,
    personId: PERSON_ID,
    type,
    startDate,
    ...defaults,
    ...overrides,
  };
}

export function buildTrip(startDate, endDate, overrides = {}) {
  const defaults = { kind: 'visit', destination: 'Canada', participantIds: [PERSON_ID] };
  return { id: `trip-${startDate}`, startDate, endDate, ...defaults, ...overrides };
}

export function buildLetter(overrides = {}) {
  return {
    id: 'letter-1',
    personId: PERSON_ID,
    receivedOn: '2027-01-05',
    summary: 'Tax certificate requested',
    replyDeadline: '2027-01-19',
    hasReminder: true,
    isAnswered: false,
    ...overrides,
  };
}

export function buildDocument(overrides = {}) {
  return {
    id: 'document-1',
    personId: PERSON_ID,
    requirementKind: 'languageWritten',
    fileName: 'Certificate.pdf',
    mimeType: 'application/pdf',
    expiresOn: null,
    addedOn: '2026-11-02',
    ...overrides,
  };
}

/** Every user-marked requirement as met, except those in `statusesByKind`. */
export function buildMarks(statusesByKind = {}) {
  return MARKED_REQUIREMENT_KINDS.map((kind) => ({
    personId: PERSON_ID,
    kind,
    status: statusesByKind[kind] ?? 'met',
    note: '',
  }));
}

/** By default, four years on a B permit as of TODAY. */
export function buildProfile({ person = {}, ...records } = {}) {
  return {
    person: {
      ...createPerson(EMPTY_ANSWERS, PERSON_ID, '2027-01-09T12:00:00.000Z'),
      arrivalDate: '2023-01-09',
      ...person,
    },
    permits: [buildPermit('B', person.arrivalDate ?? '2023-01-09')],
    trips: [],
    requirementMarks: [],
    documents: [],
    letters: [],
    dismissedStepIds: [],
    ...records,
  };
}

export function buildEligibility(profileOverrides = {}, today = TODAY) {
  return assessEligibility(buildProfile(profileOverrides), today);
}
