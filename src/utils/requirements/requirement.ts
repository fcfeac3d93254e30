const COMPUTED_REQUIREMENT_KINDS = ['residence', 'cPermit', 'marriage'] as const;

export const MARKED_REQUIREMENT_KINDS = [
  'languageSpoken',
  'languageWritten',
  'civicsKnowledge',
  'workEducation',
  'cleanRecord',
  'cantonalResidence',
] as const;

export const REQUIREMENT_KINDS = [
  ...COMPUTED_REQUIREMENT_KINDS,
  ...MARKED_REQUIREMENT_KINDS,
] as const;

type MarkedRequirementKind = (typeof MARKED_REQUIREMENT_KINDS)[number];
export type RequirementKind = (typeof REQUIREMENT_KINDS)[number];

export const MARK_STATUSES = ['unknown', 'notMet', 'met'] as const;
export type MarkStatus = (typeof MARK_STATUSES)[number];
export type RequirementStatus = MarkStatus | 'outsideControl';

/** What the user entered for a requirement. `status` is ignored for the computed kinds. */
export interface RequirementMark {
  personId: string;
  kind: RequirementKind;
  status: MarkStatus;
  note: string;
}

export function isMarkedKind(kind: RequirementKind): kind is MarkedRequirementKind {
  return MARKED_REQUIREMENT_KINDS.some((markedKind) => markedKind === kind);
}
