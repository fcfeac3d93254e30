import { buildEligibility, buildPermit } from '../../../test/builders';

const swissMarriage = {
  maritalStatus: 'married',
  hasSwissSpouse: true,
  marriageDate: '2023-01-09',
};

function getRouteChoice(personOverrides, records = {}) {
  return buildEligibility({ person: { ...swissMarriage, ...personOverrides }, ...records })
    .routeChoice;
}

test('the simplified route is chosen when it is ready sooner', () => {
  expect(getRouteChoice({})).toMatchObject({
    route: 'simplified',
    readyDates: { simplified: '2028-01-09', ordinary: '2033-01-09' },
  });
});

test('the ordinary route is chosen when the third anniversary comes later', () => {
  expect(getRouteChoice({ arrivalDate: '2018-01-01', marriageDate: '2026-06-01' })).toMatchObject({
    route: 'ordinary',
    readyDates: { simplified: '2029-06-01', ordinary: '2028-01-01' },
  });
});

test('a tie goes to the simplified route', () => {
  const choice = getRouteChoice(
    { arrivalDate: '2010-01-01' },
    { permits: [buildPermit('C', '2010-01-01')] },
  );
  expect(choice).toMatchObject({ route: 'simplified', reason: 'tie' });
});

test('an unknown wedding date counts as the latest', () => {
  expect(getRouteChoice({ marriageDate: null }).route).toBe('ordinary');
});

test('the override beats the sooner route', () => {
  expect(getRouteChoice({ routeOverride: 'ordinary' }).route).toBe('ordinary');
});

test('the override cannot open a closed route', () => {
  expect(getRouteChoice({ routeOverride: 'simplified', hasSwissSpouse: false }).route).toBe(
    'ordinary',
  );
});

test.each([
  [null, true],
  ['beforeWedding', true],
  ['laterByDescent', true],
  ['laterByNaturalisation', false],
])(
  'with spouseCitizenshipOrigin %s, isSimplifiedOpen is %s',
  (spouseCitizenshipOrigin, expected) => {
    expect(getRouteChoice({ spouseCitizenshipOrigin }).isSimplifiedOpen).toBe(expected);
  },
);

test('a registered partnership does not open the simplified route', () => {
  expect(getRouteChoice({ maritalStatus: 'registeredPartnership' }).isSimplifiedOpen).toBe(false);
});
