import { shallow } from 'zustand/vanilla/shallow';
import { assessEligibility, type Eligibility } from '../eligibility/assessEligibility';
import type { Person } from '../people/person';
import type { Profile } from '../people/profile';
import { filterByPerson } from './recordLists';
import type { AppState } from './runtime';

/** Null before onboarding. */
export function selectCurrentPerson({ people, selectedPersonId }: AppState): Person | null {
  return people.find((person) => person.id === selectedPersonId) ?? people[0] ?? null;
}

function selectEligibilityInputs(state: AppState) {
  const { permits, trips, requirementMarks, documents, letters, dismissedSteps, today } = state;
  return { permits, trips, requirementMarks, documents, letters, dismissedSteps, today };
}

type EligibilityInputs = ReturnType<typeof selectEligibilityInputs>;

function buildProfile(inputs: EligibilityInputs, person: Person): Profile {
  return {
    person,
    permits: filterByPerson(inputs.permits, person.id),
    trips: inputs.trips.filter((trip) => trip.participantIds.includes(person.id)),
    requirementMarks: filterByPerson(inputs.requirementMarks, person.id),
    documents: filterByPerson(inputs.documents, person.id),
    letters: filterByPerson(inputs.letters, person.id),
    dismissedStepIds: filterByPerson(inputs.dismissedSteps, person.id).map(
      (step) => step.dismissalId,
    ),
  };
}

const eligibilityCache = new WeakMap<Person, { inputs: EligibilityInputs; result: Eligibility }>();

/** Returns the same object until an input changes, so all screens share one calculation. */
export function selectEligibility(state: AppState, person: Person): Eligibility {
  const inputs = selectEligibilityInputs(state);
  const cached = eligibilityCache.get(person);
  if (cached && shallow(cached.inputs, inputs)) return cached.result;

  const result = assessEligibility(buildProfile(inputs, person), inputs.today);
  eligibilityCache.set(person, { inputs, result });
  return result;
}
