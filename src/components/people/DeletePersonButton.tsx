import { useTranslation } from 'react-i18next';
import { describePersonDeletion } from '../../utils/people/describePersonDeletion';
import { getDisplayName } from '../../utils/people/getDisplayName';
import { deletePerson } from '../../utils/store/personActions';
import { useAppStore } from '../runtime/useRuntime';
import { DeleteButton } from '../ui/DeleteButton';
import { useFormExit } from '../ui/form/useFormExit';
import { useEligibility } from './useEligibility';

/** Renders nothing for the first person, who is removed only by deleting all data. */
export function DeletePersonButton() {
  const { t } = useTranslation();
  const { saveAndClose } = useFormExit();
  const { profile } = useEligibility();
  const people = useAppStore((state) => state.people);
  const { person } = profile;
  if (person.id === people[0]?.id) return null;
  return (
    <DeleteButton
      label={t('people.delete.label')}
      confirmationTitle={t('people.delete.title', { name: getDisplayName(person, people) })}
      confirmationBody={describePersonDeletion(profile)}
      onDelete={() => saveAndClose((runtime) => deletePerson(runtime, person.id))}
    />
  );
}
