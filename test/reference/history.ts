/** Input types of the reference implementation. Every date has the format `YYYY-MM-DD`. */

export type PermitType = 'B' | 'C' | 'legitimationCard' | 'F' | 'L' | 'N' | 'S' | 'G' | 'other';

export interface Permit {
  type: PermitType;
  startDate?: string | null;
  endDate?: string | null;
  confirmedOn?: string | null;
}

export interface Trip {
  startDate: string;
  endDate?: string | null;
  kind?: 'visit' | 'workOrStudy' | 'deregistered';
}

export interface History {
  arrivalDate: string;
  birthDate?: string | null;
  permits: readonly Permit[];
  trips: readonly Trip[];
}
