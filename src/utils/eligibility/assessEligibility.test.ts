import {
  buildDocument,
  buildEligibility,
  buildMarks,
  buildPermit,
  buildTrip,
} from '../../../test/builders';

function assessCHolder(arrivalDate, { person = {}, ...records } = {}) {
  return buildEligibility({
    person: { arrivalDate, ...person },
    permits: [buildPermit('C', arrivalDate)],
    requirementMarks: buildMarks(),
    ...records,
  });
}

function findRequirement(eligibility, kind) {
  return eligibility.requirements.find((requirement) => requirement.kind === kind);
}

const holiday = buildTrip('2023-01-10', '2023-04-20');

describe('the residence requirement', () => {
  test('is unknown without an arrival date', () => {
    expect(
      findRequirement(buildEligibility({ person: { arrivalDate: null } }), 'residence').status,
    ).toBe('unknown');
  });

  test('is not met with the days but without a C permit', () => {
    expect(
      findRequirement(buildEligibility({ person: { arrivalDate: '2010-01-01' } }), 'residence')
        .status,
    ).toBe('notMet');
  });

  test('is unknown while it depends on assumed days', () => {
    const eligibility = assessCHolder('2010-01-01', { permits: [buildPermit('C', '2020-01-01')] });
    expect(findRequirement(eligibility, 'residence').status).toBe('unknown');
  });
});

test.each([
  ['2024-01-09', 'met'],
  ['2024-01-10', 'notMet'],
])('a wedding on %s makes the marriage requirement %s', (marriageDate, expectedStatus) => {
  const eligibility = buildEligibility({
    person: { maritalStatus: 'married', hasSwissSpouse: true, marriageDate },
  });
  expect(findRequirement(eligibility, 'marriage').status).toBe(expectedStatus);
});

test('an expired document adds a warning and keeps the mark', () => {
  const eligibility = assessCHolder('2010-01-01', {
    documents: [buildDocument({ expiresOn: '2027-01-08' })],
  });
  expect(findRequirement(eligibility, 'languageWritten')).toMatchObject({
    status: 'met',
    hasExpiredDocument: true,
  });
});

describe('ready to file', () => {
  test('holds on the tenth anniversary', () => {
    expect(assessCHolder('2017-01-09').isReadyToFile).toBe(true);
  });

  test('does not hold at 3,650 days, before the tenth anniversary', () => {
    expect(assessCHolder('2017-01-11').isReadyToFile).toBe(false);
  });

  test('does not hold with an unmet requirement', () => {
    expect(
      assessCHolder('2010-01-01', { requirementMarks: buildMarks({ cleanRecord: 'notMet' }) })
        .isReadyToFile,
    ).toBe(false);
  });

  test('holds once the authority has confirmed the statutory years', () => {
    expect(
      assessCHolder('2016-12-01', { person: { confirmedYearsRoute: 'ordinary' }, trips: [holiday] })
        .isReadyToFile,
    ).toBe(true);
  });

  test('does not hold on a confirmation for the other route', () => {
    expect(
      assessCHolder('2016-12-01', {
        person: { confirmedYearsRoute: 'simplified' },
        trips: [holiday],
      }).isReadyToFile,
    ).toBe(false);
  });

  test('does not hold on the simplified route with an expired permit', () => {
    const person = { maritalStatus: 'married', hasSwissSpouse: true, marriageDate: '2020-01-01' };
    const permits = [buildPermit('B', '2018-01-01', { endDate: '2026-06-01' })];
    expect(assessCHolder('2018-01-01', { person, permits }).isReadyToFile).toBe(false);
  });

  test('does not hold on the simplified route while the years are assumed', () => {
    const person = { maritalStatus: 'married', hasSwissSpouse: true, marriageDate: '2020-01-01' };
    expect(assessCHolder('2020-01-01', { person, permits: [] }).isReadyToFile).toBe(false);
  });
});

test('the sooner date is withheld after more than 183 days abroad within 365', () => {
  const trips = [buildTrip('2024-01-01', '2024-04-30'), buildTrip('2024-06-01', '2024-09-30')];
  expect(buildEligibility({ trips }).progress.statutoryOutlook).toEqual({ kind: 'withheld' });
});

test('confirming a permit during a trip covers the whole trip', () => {
  expect(
    buildEligibility({ trips: [buildTrip('2026-12-01', '2027-08-31')] }).permit.confirmationDate,
  ).toBe('2027-08-31');
});
