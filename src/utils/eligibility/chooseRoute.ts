import { addYears, getLaterDate, type IsoDate } from '../dates/isoDate';
import { isMarriedToSwiss, type NaturalisationRoute, type Person } from '../people/person';
import type { Profile } from '../people/profile';
import { sortPermits } from '../permits/permit';
import type { ResidenceAssessment } from './assessResidence';

// SCA 21(1)(a)
const REQUIRED_MARRIAGE_YEARS = 3;

type RouteReason =
  | 'marriageUnanswered'
  | 'weddingUnanswered'
  | 'noSwissSpouse'
  | 'registeredPartnership'
  | 'spouseNaturalisedLater'
  | 'override'
  | 'sooner'
  | 'soonerWithCPermit'
  | 'tie'
  | 'noDates';

/** Null where unknown. */
type RouteDates = Record<NaturalisationRoute, IsoDate | null>;

export interface RouteChoice {
  route: NaturalisationRoute;
  reason: RouteReason;
  isSimplifiedOpen: boolean;
  /** From when the C permit is held or can be asked for, and the third anniversary. */
  conditionDates: RouteDates;
  /** The later of each route's condition date and its projected completion date. */
  readyDates: RouteDates;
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

/** An unknown date is the latest, and a tie goes to the simplified route. */
function compareReadyDates(
  { ordinary, simplified }: RouteDates,
  hasCPermit: boolean,
): Pick<RouteChoice, 'route' | 'reason'> {
  if (ordinary === simplified) return { route: 'simplified', reason: ordinary ? 'tie' : 'noDates' };
  const isOrdinarySooner = ordinary !== null && (simplified === null || ordinary < simplified);
  if (!isOrdinarySooner) return { route: 'simplified', reason: 'sooner' };
  return { route: 'ordinary', reason: hasCPermit ? 'sooner' : 'soonerWithCPermit' };
}

export function chooseRoute(
  { person, permits }: Profile,
  residence: ResidenceAssessment | null,
): RouteChoice {
  const lastPermit = sortPermits(permits).at(-1);
  const hasCPermit = lastPermit?.type === 'C';
  const conditionDates = {
    ordinary: hasCPermit ? lastPermit.startDate : (residence?.cPermitCount.requestDate ?? null),
    simplified: getThirdAnniversary(person),
  };
  const getReadyDate = (route: NaturalisationRoute) =>
    residence &&
    getLaterKnownDate(residence.progress[route].projectedCompletionDate, conditionDates[route]);
  const readyDates = { ordinary: getReadyDate('ordinary'), simplified: getReadyDate('simplified') };
  const closedReason = findClosedReason(person);
  const details = { conditionDates, readyDates, isSimplifiedOpen: closedReason === null };

  if (closedReason) return { ...details, route: 'ordinary', reason: closedReason };
  if (person.routeOverride !== 'auto')
    return { ...details, route: person.routeOverride, reason: 'override' };
  const { route, reason } = compareReadyDates(readyDates, hasCPermit);
  return { ...details, route, reason: person.marriageDate ? reason : 'weddingUnanswered' };
}
