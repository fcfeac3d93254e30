import type { DecisionOutcome } from '../../src/utils/people/person';
import { saveLetter } from '../../src/utils/store/letterActions';
import { updatePerson } from '../../src/utils/store/personActions';
import type { Runtime } from '../../src/utils/store/runtime';
import { COMPLETE_PERSON } from './residenceScenarios';
import { addSamplePerson, defineScenario, type SamplePerson } from './scenario';

const APPLICANT: SamplePerson = {
  ...COMPLETE_PERSON,
  canton: 'ZH',
  filedDate: '2026-09-14',
  filedCanton: 'ZH',
};

const LETTERS = [
  { receivedOn: '2026-09-28', summary: 'Application received', replyDeadline: null },
  { receivedOn: '2027-01-05', summary: 'Tax certificate requested', replyDeadline: '2027-01-19' },
];

function addDecidedApplicant(runtime: Runtime, decisionOutcome: DecisionOutcome) {
  const { id } = addSamplePerson(runtime, { ...APPLICANT, filedDate: '2025-03-03' });
  updatePerson(runtime, id, { decisionOutcome, decisionDate: '2027-01-04' });
}

export const filingScenarios = {
  filed(runtime: Runtime) {
    const personId = addSamplePerson(runtime, APPLICANT).id;
    for (const letter of LETTERS) {
      saveLetter(runtime, {
        ...letter,
        id: runtime.services.createId(),
        personId,
        hasReminder: true,
        isAnswered: false,
      });
    }
  },
  filedWithoutLetters: defineScenario(APPLICANT),
  approved: (runtime: Runtime) => addDecidedApplicant(runtime, 'approved'),
  refused: (runtime: Runtime) => addDecidedApplicant(runtime, 'refused'),
};
