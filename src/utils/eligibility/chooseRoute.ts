import { addYears, getLaterDate, type IsoDate } from '../dates/isoDate';
import { isMarriedToSwiss, type NaturalisationRoute, type Person } from '../people/person';
import type { Profile } from '../people/profile';
import { sortPermits } from '../permits/permit';
import type { ResidenceAssessment } from './assessResidence';

// SCA 21(1)(a)
const REQUIRED_MARRIAGE_YEARS = 3;

export type RouteReason =
  | 'marriageUnanswered'
  | 'noSwissSpouse'
  | 'registeredPartnership'
  | 'spouseNaturalisedLater'
  | 'override'
  | 'sooner'
  | 'tie'
  | 'noDates';

export interface RouteChoice {
  route: NaturalisationRoute;
  reason: RouteReason;
  isSimplifiedOpen: boolean;
  /** Projections of when each route's waiting periods are over. Null where unknown. */
  readyDates: Record<NaturalisationRoute, IsoDate | null>;
}

export function getThirdAnniversary({ marriageDate }: Person): IsoDate | null {
  return marriageDate && addYears(marriageDate, REQUIRED_MARRIAGE_YEARS);
}

function findClosedReason(person: Person): RouteReason | null {
  if (isMarriedToSwiss(person)) {
    // SCA 21(3)
    const isClosed = person.spouseCitizenshipOrigin === 'laterByNaturalisation';
    return isClosed ? 'spouseNaturalisedLater' : null;
  }
  if (person.maritalStatus === 'registeredPartnership') return 'registeredPartnership';
  const isAnswered = person.maritalStatus === 'notMarried' || person.hasSwissSpouse === false;
  return isAnswered ? 'noSwissSpouse' : 'marriageUnanswered';
}

function getLaterKnownDate(first: IsoDate | null, second: IsoDate | null): IsoDate | null {
  return first && second && getLaterDate(first, second);
}

function getReadyDates({ person, permits }: Profile, residence: ResidenceAssessment | null) {
  if (!residence) return { ordinary: null, simplified: null };
  const { ordinary, simplified } = residence.progress;
  const lastPermit = sortPermits(permits).at(-1);
  const cPermitDate =
    lastPermit?.type === 'C' ? lastPermit.startDate : residence.cPermitCount.requestDate;
  return {
    ordinary: getLaterKnownDate(ordinary.projectedCompletionDate, cPermitDate),
    simplified: getLaterKnownDate(simplified.projectedCompletionDate, getThirdAnniversary(person)),
  };
}

/** An unknown date is the latest, and a tie goes to the simplified route. */
function compareReadyDates({
  ordinary,
  simplified,
}: RouteChoice['readyDates']): Pick<RouteChoice, 'route' | 'reason'> {
  if (ordinary === simplified) return { route: 'simplified', reason: ordinary ? 'tie' : 'noDates' };
  const isOrdinarySooner = ordinary !== null && (simplified === null || ordinary < simplified);
  return { route: isOrdinarySooner ? 'ordinary' : 'simplified', reason: 'sooner' };
}

export function chooseRoute(profile: Profile, residence: ResidenceAssessment | null): RouteChoice {
  const readyDates = getReadyDates(profile, residence);
  const closedReason = findClosedReason(profile.person);
  if (closedReason) {
    return { route: 'ordinary', reason: closedReason, isSimplifiedOpen: false, readyDates };
  }
  const { routeOverride } = profile.person;
  if (routeOverride !== 'auto') {
    return { route: routeOverride, reason: 'override', isSimplifiedOpen: true, readyDates };
  }
  return { ...compareReadyDates(readyDates), isSimplifiedOpen: true, readyDates };
}
