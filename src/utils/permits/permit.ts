import { compareDates, type IsoDate } from '../dates/isoDate';

export const PERMIT_TYPES = [
  'B',
  'C',
  'L',
  'F',
  'N',
  'S',
  'G',
  'legitimationCard',
  'other',
] as const;

/** `legitimationCard` includes Ci. `other` means that the user is not sure. */
export type PermitType = (typeof PERMIT_TYPES)[number];

// SCA 33(1)
export const PERMIT_WEIGHTS: Record<PermitType, number> = {
  B: 1,
  C: 1,
  legitimationCard: 1,
  other: 1,
  F: 0.5,
  L: 0,
  N: 0,
  S: 0,
  G: 0,
};

/** The fields of a permit that the counting rules read. */
export interface PermitFacts {
  type: PermitType;
  startDate: IsoDate;
  /** For a C permit, the control date of the card: the permit itself has no end. */
  endDate?: IsoDate | null;
  /** The date up to which the user confirmed that no absence lapsed the permit. */
  confirmedOn?: IsoDate | null;
}

export interface Permit extends Required<PermitFacts> {
  id: string;
  personId: string;
  isRenewalFiled: boolean;
}

/** What the user enters for a permit. */
export type PermitInput = Pick<Permit, 'type' | 'startDate' | 'endDate'>;

export function sortPermits<T extends PermitFacts>(permits: readonly T[]): T[] {
  return [...permits].sort((first, second) => compareDates(first.startDate, second.startDate));
}

/** The permit with the latest `startDate` on or before `date`, whether or not it has expired. */
export function findPermitOn<T extends PermitFacts>(
  permits: readonly T[],
  date: IsoDate,
): T | null {
  return sortPermits(permits).findLast((permit) => permit.startDate <= date) ?? null;
}
