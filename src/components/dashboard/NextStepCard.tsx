import { findNextStep } from '../../utils/eligibility/findNextStep';
import { dismissNextStep } from '../../utils/store/personActions';
import { useOpenDestination } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useCurrentPerson';
import { useRunAction } from '../runtime/useRunAction';
import { describeNextStep, getStepDestination } from './describeNextStep';
import { Signpost } from './Signpost';

export function NextStepCard() {
  const eligibility = useEligibility();
  const openDestination = useOpenDestination();
  const runAction = useRunAction();
  const step = findNextStep(eligibility);
  const { dismissalId } = step;
  const personId = eligibility.profile.person.id;
  const text = describeNextStep(step);
  if (!text) return null;
  return (
    <Signpost
      {...text}
      onPress={() => openDestination(getStepDestination(step))}
      onDismiss={
        dismissalId
          ? () => runAction((runtime) => dismissNextStep(runtime, personId, dismissalId))
          : undefined
      }
    />
  );
}
