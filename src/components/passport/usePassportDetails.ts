import type { PassportDetails } from '../../utils/passport/passportDetails';
import { useCurrentPerson } from '../people/useCurrentPerson';
import { useAppStore } from '../runtime/useRuntime';

/** The current person's details, which are empty until they save some. */
export function usePassportDetails(): PassportDetails {
  const { id } = useCurrentPerson();
  const storedDetails = useAppStore((state) =>
    state.passportDetails.find(({ personId }) => personId === id),
  );
  return storedDetails ?? { personId: id, name: '', photoId: null, photoMimeType: null };
}
