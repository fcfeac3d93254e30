import type { Eligibility } from '../eligibility/assessEligibility';
import type { ResidenceAssessment } from '../eligibility/assessResidence';
import type { NaturalisationRoute } from '../people/person';

export interface StatementInput {
  eligibility: Eligibility;
  residence: ResidenceAssessment;
  /** The route shown, which may differ from `eligibility.route`. */
  route: NaturalisationRoute;
}
