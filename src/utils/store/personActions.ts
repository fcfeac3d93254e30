import { insertDismissedStepRow } from '../database/queries/dismissedSteps';
import { deletePersonRow, insertPersonRow, updatePersonRow } from '../database/queries/people';
import { upsertPermitRow } from '../database/queries/permits';
import { deleteTripRowsWithoutParticipants, upsertTripRows } from '../database/queries/trips';
import { listDraftPermits, type OnboardingDraft } from '../onboarding/onboardingDraft';
import { createPerson, type Person } from '../people/person';
import { deleteUnreferencedFiles } from './fileActions';
import { createPermit } from './permitActions';
import { loadRecords } from './records';
import type { Runtime } from './runtime';
import { updateViewPreferences } from './viewPreferences';

/** Stores the person with their permits and absences, and selects them. */
export function addPerson(runtime: Runtime, draft: OnboardingDraft): Person {
  const { services, database, store } = runtime;
  const person = createPerson(draft.answers, services.createId(), services.getNow().toISOString());
  database.transaction((transaction) => {
    insertPersonRow(transaction, person);
    for (const input of listDraftPermits(draft)) {
      upsertPermitRow(transaction, createPermit(runtime, person.id, input));
    }
    for (const absence of draft.longAbsences) {
      const id = services.createId();
      upsertTripRows(transaction, { ...absence, id, destination: '', participantIds: [person.id] });
    }
  });
  store.setState(loadRecords(database));
  updateViewPreferences(runtime, { selectedPersonId: person.id });
  return person;
}

export function updatePerson(
  { database, store }: Runtime,
  personId: string,
  changes: Partial<Person>,
): void {
  updatePersonRow(database, personId, changes);
  store.setState(({ people }) => ({
    people: people.map((person) => (person.id === personId ? { ...person, ...changes } : person)),
  }));
}

/** Also deletes the person's records and files, and the trips that nobody else takes. */
export async function deletePerson(runtime: Runtime, personId: string): Promise<void> {
  const { database, store } = runtime;
  database.transaction((transaction) => {
    deletePersonRow(transaction, personId);
    deleteTripRowsWithoutParticipants(transaction);
  });
  store.setState(loadRecords(database));
  await deleteUnreferencedFiles(runtime);
}

export function dismissNextStep(
  { database, store }: Runtime,
  personId: string,
  dismissalId: string,
): void {
  const step = { personId, dismissalId };
  insertDismissedStepRow(database, step);
  store.setState(({ dismissedSteps }) => ({ dismissedSteps: [...dismissedSteps, step] }));
}
