import type { NextStep } from '../../utils/eligibility/findNextStep';
import type { Destination } from './routes';

/** The screen where `step` is done. */
export function getStepDestination(step: NextStep): Destination {
  switch (step.kind) {
    case 'replyToLetter':
    case 'readyToFile':
      return { name: 'Filing' };
    case 'checkAppealDeadline':
      return { name: 'LetterForm' };
    case 'applyForPassport':
      return { name: 'Passport' };
    case 'returnInTime':
    case 'addTrips':
      return { name: 'Trips' };
    case 'permitExpired':
    case 'renewPermit':
    case 'confirmPermit':
    case 'fillGaps':
      return { name: 'Permits' };
    case 'addArrival':
      return { name: 'EditAnswer', params: { step: 'arrival' } };
    case 'addWeddingDate':
      return { name: 'EditAnswer', params: { step: 'swissSpouse' } };
    case 'addPermit':
      return { name: 'PermitForm' };
    case 'replaceDocument':
      return { name: 'Requirement', params: { kind: step.document.requirementKind } };
    case 'requestCPermit':
      return { name: 'Requirement', params: { kind: 'cPermit' } };
    case 'markRequirement':
    case 'meetRequirement':
      return { name: 'Requirement', params: { kind: step.requirementKind } };
    case 'checkEarlyCPermit':
      return { name: 'EarlyCPermit' };
    case 'confirmYears':
      return { name: 'Residence' };
    case 'dailyQuestions':
      return { name: 'Tabs', params: { screen: 'Practice' } };
  }
}
