import type { IsoDate } from '../../src/utils/dates/isoDate';
import { EMPTY_DRAFT } from '../../src/utils/onboarding/onboardingDraft';
import type { Person, PersonAnswers } from '../../src/utils/people/person';
import type { PermitType } from '../../src/utils/permits/permit';
import type { Services } from '../../src/utils/services/services';
import { addPermit } from '../../src/utils/store/permitActions';
import { addPerson } from '../../src/utils/store/personActions';
import { createRuntime, type Runtime } from '../../src/utils/store/runtime';
import { saveTrip } from '../../src/utils/store/tripActions';
import { updateViewPreferences } from '../../src/utils/store/viewPreferences';
import type { TripKind } from '../../src/utils/trips/trip';

/** The date that the scenarios were written for. */
export const SCENARIO_DATE = '2027-01-09';

/** Enters sample data through the app's own actions. */
export type Scenario = (runtime: Runtime) => unknown;

export interface SamplePerson extends Partial<PersonAnswers> {
  permits?: [type: PermitType, startDate: IsoDate, endDate?: IsoDate][];
  trips?: [destination: string, startDate: IsoDate, endDate: IsoDate | null, kind?: TripKind][];
}

export function addSamplePerson(
  runtime: Runtime,
  { permits = [], trips = [], ...answers }: SamplePerson,
): Person {
  const person = addPerson(runtime, {
    ...EMPTY_DRAFT,
    answers: { ...EMPTY_DRAFT.answers, ...answers },
  });
  for (const [type, startDate, endDate = null] of permits) {
    addPermit(runtime, person.id, { type, startDate, endDate });
  }
  for (const [destination, startDate, endDate, kind = 'visit'] of trips) {
    const id = runtime.services.createId();
    saveTrip(runtime, { id, destination, startDate, endDate, kind, participantIds: [person.id] });
  }
  return person;
}

export function defineScenario(...people: SamplePerson[]): Scenario {
  return (runtime) => people.forEach((person) => addSamplePerson(runtime, person));
}

export async function applyScenario(scenario: Scenario, services: Services): Promise<void> {
  const runtime = await createRuntime(services);
  await scenario(runtime);
  updateViewPreferences(runtime, { selectedPersonId: null });
}
