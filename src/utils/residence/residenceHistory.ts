import type { IsoDate } from '../dates/isoDate';
import type { PermitFacts } from '../permits/permit';
import type { TripFacts } from '../trips/trip';

/** One person's input to the counting rules. `permits` and `trips` may be in any order. */
export interface ResidenceHistory {
  arrivalDate: IsoDate;
  birthDate?: IsoDate | null;
  permits: readonly PermitFacts[];
  trips: readonly TripFacts[];
}
