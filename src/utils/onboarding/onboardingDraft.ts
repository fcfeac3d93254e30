import { addDays, type IsoDate } from '../dates/isoDate';
import { EMPTY_ANSWERS, isMarriedToSwiss, type PersonAnswers } from '../people/person';
import { sortPermits, type PermitInput } from '../permits/permit';
import type { TripFacts } from '../trips/trip';

/** What onboarding has collected so far. Nothing is stored before the last question. */
export interface OnboardingDraft {
  answers: PersonAnswers;
  currentPermit: PermitInput | null;
  earlierPermits: PermitInput[];
  longAbsences: Required<TripFacts>[];
}

export const EMPTY_DRAFT: OnboardingDraft = {
  answers: EMPTY_ANSWERS,
  currentPermit: null,
  earlierPermits: [],
  longAbsences: [],
};

const ONBOARDING_STEPS = [
  'name',
  'arrival',
  'permit',
  'earlierPermits',
  'longAbsences',
  'birthDate',
  'canton',
  'maritalStatus',
  'swissSpouse',
  'filing',
] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

/** The steps whose answers are stored on the person. */
export type AnswerStep = Exclude<OnboardingStep, 'permit' | 'earlierPermits' | 'longAbsences'>;

/** The days from arrival to the day before the current permit, or null if there are none. */
export function getEarlierPermitGap({
  answers: { arrivalDate },
  currentPermit,
}: OnboardingDraft): { startDate: IsoDate; endDate: IsoDate } | null {
  if (!arrivalDate || !currentPermit || currentPermit.startDate <= arrivalDate) return null;
  return { startDate: arrivalDate, endDate: addDays(currentPermit.startDate, -1) };
}

export function listOnboardingSteps(draft: OnboardingDraft): OnboardingStep[] {
  return ONBOARDING_STEPS.filter((step) => {
    if (step === 'earlierPermits') return getEarlierPermitGap(draft) !== null;
    if (step === 'swissSpouse') return isMarriedToSwiss(draft.answers);
    return true;
  });
}

/** An earlier permit that the current one merely renews becomes part of it. */
export function listDraftPermits(draft: OnboardingDraft): PermitInput[] {
  const { currentPermit, earlierPermits } = draft;
  const gap = getEarlierPermitGap(draft);
  if (!currentPermit) return [];
  // A changed answer can remove the question that `earlierPermits` answered.
  if (!gap) return [currentPermit];

  const previousPermit = sortPermits(earlierPermits).at(-1);
  if (previousPermit?.type !== currentPermit.type || previousPermit.endDate !== gap.endDate) {
    return [...earlierPermits, currentPermit];
  }
  const otherPermits = earlierPermits.filter((permit) => permit !== previousPermit);
  return [...otherPermits, { ...currentPermit, startDate: previousPermit.startDate }];
}

export const SKIPPED_ANSWERS: Record<AnswerStep, Partial<PersonAnswers>> = {
  name: { name: null },
  arrival: { arrivalDate: null },
  birthDate: { birthDate: null },
  canton: { canton: null },
  maritalStatus: { maritalStatus: null, hasSwissSpouse: null },
  swissSpouse: { marriageDate: null, spouseCitizenshipOrigin: null },
  filing: { filedDate: null, filedCanton: null },
};

export function isStepAnswered(answers: PersonAnswers, step: AnswerStep): boolean {
  return Object.entries(answers).some(
    ([key, value]) => key in SKIPPED_ANSWERS[step] && value !== null,
  );
}

/** Clears what `step` asks, which the user may have answered before going back. */
export function skipOnboardingStep(draft: OnboardingDraft, step: OnboardingStep): OnboardingDraft {
  if (step === 'permit') return { ...draft, currentPermit: null };
  if (step === 'earlierPermits') return { ...draft, earlierPermits: [] };
  if (step === 'longAbsences') return { ...draft, longAbsences: [] };
  return { ...draft, answers: { ...draft.answers, ...SKIPPED_ANSWERS[step] } };
}
