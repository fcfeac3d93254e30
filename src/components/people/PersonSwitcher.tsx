import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../utils/people/getDisplayName';
import { MAX_PERSON_COUNT } from '../../utils/people/person';
import { selectEligibility } from '../../utils/store/selectors';
import { updateViewPreferences } from '../../utils/store/viewPreferences';
import { radius, spacing } from '../../utils/theme/metrics';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppStore, useRuntime } from '../runtime/useRuntime';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { OptionSheet } from '../ui/OptionSheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { createThemedStyles } from '../ui/useColors';
import { AddPersonRow } from './AddPersonRow';
import { PersonAvatar } from './PersonAvatar';
import { useCurrentPerson } from './useCurrentPerson';

function PersonSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const currentPerson = useCurrentPerson();
  const state = useAppStore((appState) => appState);
  const options = state.people.map((person) => ({
    value: person.id,
    label: getDisplayName(person, state.people),
    description: t(`residence.routes.${selectEligibility(state, person).route}`),
    leading: <PersonAvatar personId={person.id} />,
  }));

  function openOnboarding() {
    onClose();
    navigation.navigate('Onboarding');
  }

  return (
    <OptionSheet
      title={t('people.switcherTitle')}
      options={options}
      value={currentPerson.id}
      onSelect={(selectedPersonId) => updateViewPreferences(runtime, { selectedPersonId })}
      onClose={onClose}
    >
      {options.length < MAX_PERSON_COUNT && (
        <RowGroup>
          <AddPersonRow onPress={openOnboarding} />
        </RowGroup>
      )}
    </OptionSheet>
  );
}

/** The pill in a tab's header that names the current person and opens the switcher. */
export function PersonSwitcher() {
  const { t } = useTranslation();
  const styles = useStyles();
  const person = useCurrentPerson();
  const name = useAppStore((state) => getDisplayName(person, state.people));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('people.switcherLabel', { name })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Row style={styles.pill}>
          <PersonAvatar personId={person.id} size={28} />
          <Text preset="secondaryStrong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {name}
          </Text>
          <Icon icon={ChevronDown} size={16} />
        </Row>
      </Touchable>
      {isSheetOpen && <PersonSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { flexShrink: 1 },
  pill: {
    columnGap: 6,
    padding: spacing.xs,
    paddingRight: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
