import { buildEligibility, buildPermit, buildTrip } from '../../../test/builders';
import { buildStatementHtml } from './buildStatementHtml';

function buildHtml(profile = {}, route = 'ordinary') {
  const eligibility = buildEligibility(profile);
  return buildStatementHtml({ eligibility, residence: eligibility.residence, route }, []);
}

function buildText(profile = {}, route = 'ordinary') {
  const [, body] = buildHtml(profile, route).split('<body>');
  return body.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

const CHILD_ON_F = {
  person: { birthDate: '2012-01-01' },
  permits: [buildPermit('F', '2023-01-09'), buildPermit('B', '2024-01-09')],
  trips: [buildTrip('2025-07-01', '2025-07-10')],
};

test('the header names the person, the arrival, the route and the date', () => {
  expect(buildText({ person: { name: 'Zoë' } })).toContain(
    'Name Zoë Arrival in Switzerland 9 Jan 2023 Naturalisation Ordinary route Date of statement 9 Jan 2027',
  );
});

test('a missing name is left blank', () => {
  expect(buildText()).toContain('Name Arrival in Switzerland');
});

test('the statement says that it is not official', () => {
  expect(buildText()).toMatch(/This is my own record.*It is not an official document/);
});

test('the sum lists every term and the total', () => {
  expect(buildText(CHILD_ON_F)).toContain(
    [
      'Since arrival 9 Jan 2023 – 8 Jan 2027 1,461',
      'Time on an F permit Counts half · Citizenship Act, Art. 33 −182.5',
      'Days abroad 1 trip −10',
      'Ages 8 to 18 These days count twice · Citizenship Act, Art. 9 +1,268.5',
      'Days counted 2,537',
    ].join(' '),
  );
});

test.each([
  [
    'ordinary',
    'Ten years in total 2,537 3,650 Not met Three of the last five years 1,268 1,095 Met',
  ],
  ['simplified', 'Five years in total 1,268 1,826 Not met The last year unbroken 365 365 Met'],
])('the %s route shows its thresholds', (route, expectedText) => {
  expect(buildText(CHILD_ON_F, route)).toContain(expectedText);
});

test('the articles are those of the route', () => {
  expect(buildText({}, 'simplified')).toContain('The articles Citizenship Act, Art. 21');
});

test('a gap stands between its permits', () => {
  const permits = [
    buildPermit('C', '2024-02-01', { endDate: '2029-01-31' }),
    buildPermit('B', '2023-01-09', { endDate: '2023-12-31' }),
  ];
  expect(buildText({ permits })).toContain(
    [
      'B permit 9 Jan 2023 31 Dec 2023 Counts in full',
      'No permit entered 1 Jan 2024 31 Jan 2024 31 days in Switzerland, assumed on a B permit',
      'C permit 1 Feb 2024 No time limit Counts in full',
    ].join(' '),
  );
});

test('assumed days are named under the sum', () => {
  expect(buildText({ permits: [] })).toContain('For 1,461 days in this sum the permit is assumed.');
});

test('overlapping trips share one row', () => {
  const trips = [
    buildTrip('2025-07-08', '2025-07-15', { destination: 'Mexico' }),
    buildTrip('2025-07-01', '2025-07-10'),
  ];
  expect(buildText({ trips })).toContain(
    '1 Jul 2025 15 Jul 2025 Canada (1 – 10 Jul 2025) Mexico (8 – 15 Jul 2025) 15 Days abroad in total 15',
  );
});

test('a trip under way counts to yesterday', () => {
  expect(buildText({ trips: [buildTrip('2027-01-04', '2027-01-20')] })).toContain(
    '4 Jan 2027 Under way Canada (4 – 20 Jan 2027) Counted to 8 Jan 2027 5 ',
  );
});

test('a trip that starts today counts no day', () => {
  expect(buildText({ trips: [buildTrip('2027-01-09', null)] })).toContain(
    'The first day is not over yet 0 ',
  );
});

test('a trip across the arrival counts from the arrival', () => {
  expect(buildText({ trips: [buildTrip('2023-01-01', '2023-01-11')] })).toContain(
    '9 Jan 2023 11 Jan 2023 Canada (1 – 11 Jan 2023) Counted from arrival 3 ',
  );
});

test('a planned trip is left out', () => {
  expect(buildText({ trips: [buildTrip('2027-01-10', '2027-01-20')] })).toContain(
    'No absence entered since arrival.',
  );
});

test('an interruption is marked in its row', () => {
  const trips = [buildTrip('2025-07-01', '2025-07-10', { kind: 'deregistered' })];
  expect(buildText({ trips })).toContain('Canada (Moved away) Interrupts residence 10 ');
});

test('an interruption under way is named under the thresholds', () => {
  expect(buildText({ trips: [buildTrip('2026-05-01', null)] })).toContain(
    'Residence has been interrupted since 1 May 2026.',
  );
});

describe('user text', () => {
  const text = `<img src="x"> & '`;

  test.each([
    ['name', { person: { name: text } }],
    ['destination', { trips: [buildTrip('2025-07-01', '2025-07-10', { destination: text })] }],
  ])('a %s is escaped', (_field, profile) => {
    const html = buildHtml(profile);
    expect(html).toContain('&#60;img src=&#34;x&#34;&#62; &#38; &#39;');
    expect(html).not.toContain('<img');
  });
});
