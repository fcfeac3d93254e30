import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../utils/people/getDisplayName';
import { MAX_PERSON_COUNT } from '../../utils/people/person';
import { updateViewPreferences } from '../../utils/store/viewPreferences';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppStore, useRuntime } from '../runtime/useRuntime';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { AddPersonRow } from './AddPersonRow';
import { PersonAvatar } from './PersonAvatar';

export function PeopleSection() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const people = useAppStore((state) => state.people);

  function openPerson(personId: string) {
    updateViewPreferences(runtime, { selectedPersonId: personId });
    navigation.navigate('Person');
  }

  return (
    <>
      <SectionHeader title={t('people.sectionTitle')} />
      <RowGroup>
        {people.map((person) => (
          <ListRow
            key={person.id}
            title={getDisplayName(person, people)}
            subtitle={t('people.editAnswers')}
            leading={<PersonAvatar personId={person.id} />}
            onPress={() => openPerson(person.id)}
          />
        ))}
        {people.length < MAX_PERSON_COUNT && (
          <AddPersonRow onPress={() => navigation.navigate('Onboarding')} />
        )}
      </RowGroup>
    </>
  );
}
