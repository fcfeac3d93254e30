import { defineScenario, type SamplePerson } from './scenario';

/** 2,318 of 3,650 days on SCENARIO_DATE. */
export const COUNTING_PERSON: SamplePerson = {
  arrivalDate: '2019-03-01',
  canton: 'ZH',
  maritalStatus: 'notMarried',
  permits: [
    ['L', '2019-03-01', '2020-02-29'],
    ['B', '2020-03-01', '2027-04-19'],
  ],
  trips: [
    ['Brittany', '2020-07-18', '2020-08-02'],
    ['Toronto', '2021-12-18', '2022-01-08'],
    ['New Zealand', '2023-02-01', '2023-04-15'],
    ['Norway', '2024-07-06', '2024-07-27'],
    ['Japan', '2025-10-04', '2025-10-18'],
    ['Vienna', '2026-04-03', '2026-04-06'],
    ['Sardinia', '2026-07-11', '2026-07-30'],
    ['Porto', '2026-12-20', '2027-01-02'],
    ['Milan', '2027-04-03', '2027-04-06'],
  ],
};

export const COMPLETE_PERSON: SamplePerson = {
  arrivalDate: '2012-04-01',
  canton: 'BE',
  maritalStatus: 'notMarried',
  permits: [
    ['B', '2012-04-01', '2017-03-31'],
    ['C', '2017-04-01', '2028-03-31'],
  ],
  trips: [['Crete', '2026-07-04', '2026-07-18']],
};

export const residenceScenarios = {
  empty: defineScenario(),
  skipped: defineScenario({}),
  counting: defineScenario(COUNTING_PERSON),
  complete: defineScenario(COMPLETE_PERSON),
  lPermit: defineScenario({
    arrivalDate: '2026-03-01',
    permits: [['L', '2026-03-01', '2027-02-28']],
  }),
  fPermit: defineScenario({
    arrivalDate: '2015-10-01',
    permits: [
      ['N', '2015-10-01', '2017-05-31'],
      ['F', '2017-06-01'],
    ],
  }),
  interrupted: defineScenario({
    arrivalDate: '2012-04-01',
    permits: [['B', '2012-04-01', '2027-10-31']],
    trips: [['Argentina', '2024-03-01', '2024-10-31']],
  }),
  livingAbroad: defineScenario({
    ...COMPLETE_PERSON,
    trips: [['Singapore', '2026-12-01', '2027-08-31']],
  }),
  returnDue: defineScenario({ ...COMPLETE_PERSON, trips: [['Brazil', '2026-08-01', null]] }),
  withoutCPermit: defineScenario({
    arrivalDate: '2015-01-01',
    permits: [['B', '2015-01-01', '2027-12-31']],
  }),
  statutoryYears: defineScenario({
    arrivalDate: '2016-12-01',
    permits: [
      ['B', '2016-12-01', '2021-11-30'],
      ['C', '2021-12-01'],
    ],
    trips: [['India', '2023-01-10', '2023-04-20']],
  }),
  arrivedAsChild: defineScenario({
    arrivalDate: '2021-08-01',
    birthDate: '2008-12-01',
    permits: [['B', '2021-08-01']],
  }),
  permitGaps: defineScenario({
    arrivalDate: '2016-05-01',
    permits: [
      ['B', '2018-01-01', '2020-12-31'],
      ['B', '2022-01-01', '2026-11-30'],
    ],
  }),
};
