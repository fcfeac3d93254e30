import type { IsoDate } from '../dates/isoDate';
import type { CantonCode } from './cantons';

export const MAX_PERSON_COUNT = 2;

export const MARITAL_STATUSES = ['notMarried', 'married', 'registeredPartnership'] as const;
type MaritalStatus = (typeof MARITAL_STATUSES)[number];

/** When and how the spouse became Swiss. `laterByDescent` includes reinstatement, SCA 21(3). */
export const SPOUSE_CITIZENSHIP_ORIGINS = [
  'beforeWedding',
  'laterByDescent',
  'laterByNaturalisation',
] as const;
type SpouseCitizenshipOrigin = (typeof SPOUSE_CITIZENSHIP_ORIGINS)[number];

export const NATURALISATION_ROUTES = ['ordinary', 'simplified'] as const;
export type NaturalisationRoute = (typeof NATURALISATION_ROUTES)[number];

export const ROUTE_OVERRIDES = ['auto', ...NATURALISATION_ROUTES] as const;
type RouteOverride = (typeof ROUTE_OVERRIDES)[number];

export const DECISION_OUTCOMES = ['approved', 'refused'] as const;
export type DecisionOutcome = (typeof DECISION_OUTCOMES)[number];

/** What onboarding asks. A skipped answer is null. */
export interface PersonAnswers {
  name: string | null;
  arrivalDate: IsoDate | null;
  birthDate: IsoDate | null;
  canton: CantonCode | null;
  maritalStatus: MaritalStatus | null;
  hasSwissSpouse: boolean | null;
  marriageDate: IsoDate | null;
  spouseCitizenshipOrigin: SpouseCitizenshipOrigin | null;
  filedDate: IsoDate | null;
  filedCanton: CantonCode | null;
}

export interface Person extends PersonAnswers {
  id: string;
  routeOverride: RouteOverride;
  hasEarlyCEligibility: boolean;
  hasAppliedForCPermit: boolean;
  /** The route for which the user marked "the authority confirmed my years". */
  confirmedYearsRoute: NaturalisationRoute | null;
  decisionDate: IsoDate | null;
  decisionOutcome: DecisionOutcome | null;
  /** ISO 8601 timestamp. */
  createdAt: string;
}

export const EMPTY_ANSWERS: PersonAnswers = {
  name: null,
  arrivalDate: null,
  birthDate: null,
  canton: null,
  maritalStatus: null,
  hasSwissSpouse: null,
  marriageDate: null,
  spouseCitizenshipOrigin: null,
  filedDate: null,
  filedCanton: null,
};

export function createPerson(answers: PersonAnswers, id: string, createdAt: string): Person {
  return {
    ...answers,
    id,
    routeOverride: 'auto',
    hasEarlyCEligibility: false,
    hasAppliedForCPermit: false,
    confirmedYearsRoute: null,
    decisionDate: null,
    decisionOutcome: null,
    createdAt,
  };
}

export function isMarriedToSwiss(answers: PersonAnswers): boolean {
  return answers.maritalStatus === 'married' && answers.hasSwissSpouse === true;
}
