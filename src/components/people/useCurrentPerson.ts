import { getDisplayName } from '../../utils/people/getDisplayName';
import type { Person } from '../../utils/people/person';
import { selectCurrentPerson } from '../../utils/store/selectors';
import { useAppStore } from '../runtime/useRuntime';

export function useCurrentPerson(): Person {
  const person = useAppStore(selectCurrentPerson);
  if (!person) throw new Error('useCurrentPerson was called while state.people is empty');
  return person;
}

/** The current person's name for a header. Undefined while there is only one person. */
export function useHeaderName(): string | undefined {
  const person = useCurrentPerson();
  const people = useAppStore((state) => state.people);
  return people.length > 1 ? getDisplayName(person, people) : undefined;
}
