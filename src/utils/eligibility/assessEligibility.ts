import type { IsoDate } from '../dates/isoDate';
import type { Profile } from '../people/profile';
import {
  listRequirements,
  type Requirement,
  type RequirementInput,
} from '../requirements/listRequirements';
import { mergeTripsIntoAbsences, type Absence } from '../residence/absences';
import { listStartedTrips } from '../trips/trip';
import { assessPermit } from './assessPermit';
import { assessResidence, type ResidenceAssessment } from './assessResidence';
import { chooseRoute, type RouteChoice } from './chooseRoute';

/** Where one person stands on `today`. Derived from stored records, and never stored itself. */
export interface Eligibility extends RequirementInput {
  /** Null without an arrival date. */
  residence: ResidenceAssessment | null;
  /** Planned trips are left out. */
  absences: Absence[];
  routeChoice: RouteChoice;
  requirements: Requirement[];
  isReadyToFile: boolean;
}

function listAbsencesWithoutArrival({ trips }: Profile, today: IsoDate): Absence[] {
  return mergeTripsIntoAbsences(listStartedTrips(trips, today), -Infinity, today);
}

export function assessEligibility(profile: Profile, today: IsoDate): Eligibility {
  const residence = assessResidence(profile, today);
  const absences = residence?.timeline.absences ?? listAbsencesWithoutArrival(profile, today);
  const permit = assessPermit(profile.permits, absences, today);
  const routeChoice = chooseRoute(profile, residence);
  const { route } = routeChoice;
  const progress = residence?.progress[route] ?? null;
  const requirementInput = { profile, route, progress, permit, today };
  const requirements = listRequirements(requirementInput);
  return {
    ...requirementInput,
    residence,
    absences,
    routeChoice,
    requirements,
    isReadyToFile:
      requirements.every((requirement) => requirement.status === 'met') &&
      progress?.statutoryCompletionDate === today &&
      !progress.dependsOnAssumedDays &&
      !permit.isValidityInDoubt,
  };
}
