import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../utils/people/getDisplayName';
import { updateViewPreferences } from '../../utils/store/viewPreferences';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppStore, useRuntime } from '../runtime/useRuntime';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { IconTile } from '../ui/Tile';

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
            leading={<IconTile icon={UserRound} tone="info" />}
            onPress={() => openPerson(person.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
