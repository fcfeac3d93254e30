import type { Progress } from '../../utils/practice/progress';
import { selectProgress } from '../../utils/store/practiceSelectors';
import { useCurrentPerson } from '../people/useCurrentPerson';
import { useAppStore } from '../runtime/useRuntime';

export function useProgress(): Progress {
  const person = useCurrentPerson();
  return useAppStore((state) => selectProgress(state, person.id));
}
