import { MARKED_REQUIREMENT_KINDS } from '../../src/utils/requirements/requirement';
import { updatePerson } from '../../src/utils/store/personActions';
import { updateRequirementMark } from '../../src/utils/store/requirementActions';
import type { Runtime } from '../../src/utils/store/runtime';
import { saveTrip } from '../../src/utils/store/tripActions';
import { COMPLETE_PERSON, COUNTING_PERSON } from './residenceScenarios';
import { addSamplePerson, defineScenario, type SamplePerson } from './scenario';

const SPOUSE_OF_CITIZEN: SamplePerson = {
  arrivalDate: '2022-09-01',
  canton: 'VD',
  maritalStatus: 'married',
  hasSwissSpouse: true,
  marriageDate: '2023-06-17',
  spouseCitizenshipOrigin: 'beforeWedding',
  permits: [['B', '2022-09-01', '2027-08-31']],
  trips: [['Lyon', '2024-05-09', '2024-05-12']],
};

function addCouple(runtime: Runtime, secondName: string | null = null) {
  const participantIds = [COUNTING_PERSON, { ...SPOUSE_OF_CITIZEN, name: secondName }].map(
    (person) => addSamplePerson(runtime, person).id,
  );
  for (const trip of runtime.store.getState().trips) {
    if (['Porto', 'Sardinia', 'Japan'].includes(trip.destination))
      saveTrip(runtime, { ...trip, participantIds });
  }
}

export const eligibilityScenarios = {
  simplified: defineScenario(SPOUSE_OF_CITIZEN),
  spouseUnanswered: defineScenario({ ...SPOUSE_OF_CITIZEN, spouseCitizenshipOrigin: null }),
  postedAbroad: defineScenario({
    ...COMPLETE_PERSON,
    trips: [['Tokyo', '2025-01-01', '2025-09-30', 'workOrStudy']],
  }),
  couple: (runtime: Runtime) => addCouple(runtime),
  longNames: (runtime: Runtime) =>
    addCouple(runtime, 'A second adult with an unusually long double-barrelled name'),
  cPermitApplied(runtime: Runtime) {
    const { id } = addSamplePerson(runtime, {
      arrivalDate: '2015-01-01',
      canton: 'LU',
      permits: [['B', '2015-01-01', '2027-01-15']],
    });
    updatePerson(runtime, id, { hasAppliedForCPermit: true });
  },
  readyToFile(runtime: Runtime) {
    const { id } = addSamplePerson(runtime, COMPLETE_PERSON);
    for (const kind of MARKED_REQUIREMENT_KINDS)
      updateRequirementMark(runtime, id, kind, { status: 'met' });
  },
};
