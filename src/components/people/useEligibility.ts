import type { Eligibility } from '../../utils/eligibility/assessEligibility';
import { selectEligibility } from '../../utils/store/selectors';
import { useAppStore } from '../runtime/useRuntime';
import { useCurrentPerson } from './useCurrentPerson';

export function useEligibility(): Eligibility {
  const person = useCurrentPerson();
  return useAppStore((state) => selectEligibility(state, person));
}
