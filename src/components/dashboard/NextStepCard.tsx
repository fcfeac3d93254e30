import { describeNextStep } from '../../utils/eligibility/describeNextStep';
import { findNextStep } from '../../utils/eligibility/findNextStep';
import { dismissNextStep } from '../../utils/store/personActions';
import { selectRemainingDailyCount } from '../../utils/store/practiceSelectors';
import { getStepDestination } from '../navigation/getStepDestination';
import { useOpenDestination } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useEligibility';
import { useRunAction } from '../runtime/useRunAction';
import { useAppStore } from '../runtime/useRuntime';
import { Signpost } from './Signpost';

export function NextStepCard() {
  const eligibility = useEligibility();
  const openDestination = useOpenDestination();
  const runAction = useRunAction();
  const step = findNextStep(eligibility);
  const { dismissalId } = step;
  const personId = eligibility.profile.person.id;
  const remainingDailyCount = useAppStore((state) =>
    selectRemainingDailyCount(state, personId, state.today),
  );
  return (
    <Signpost
      {...describeNextStep(step, eligibility, remainingDailyCount)}
      onPress={() => openDestination(getStepDestination(step))}
      onDismiss={
        dismissalId
          ? () => runAction((runtime) => dismissNextStep(runtime, personId, dismissalId))
          : undefined
      }
    />
  );
}
