import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../utils/people/getDisplayName';
import { radius, spacing } from '../../utils/theme/metrics';
import { useAppStore } from '../runtime/useRuntime';
import { FieldRow } from '../ui/form/FieldRow';
import { useFieldContext } from '../ui/form/formContexts';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { createThemedStyles } from '../ui/useColors';

export function ParticipantsField() {
  const { t } = useTranslation();
  const styles = useStyles();
  const people = useAppStore((state) => state.people);
  const field = useFieldContext<string[]>();
  const participantIds = field.state.value;

  function toggleParticipant(personId: string) {
    const otherIds = participantIds.filter((id) => id !== personId);
    field.handleChange(participantIds.includes(personId) ? otherIds : [...otherIds, personId]);
  }

  return (
    <FieldRow label={t('trips.form.participants')}>
      <Row justify="flex-end" wrap style={styles.choices}>
        {people.map((person) => {
          const isChecked = participantIds.includes(person.id);
          const color = isChecked ? 'background' : 'text';
          return (
            <Touchable
              key={person.id}
              role="checkbox"
              aria-checked={isChecked}
              onPress={() => toggleParticipant(person.id)}
              style={styles.choice}
            >
              <Row style={[styles.pill, isChecked && styles.checkedPill]}>
                <Icon icon={isChecked ? SquareCheck : Square} size={16} color={color} />
                <Text preset="secondaryStrong" color={color} numberOfLines={1}>
                  {getDisplayName(person, people)}
                </Text>
              </Row>
            </Touchable>
          );
        })}
      </Row>
    </FieldRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  choices: { flexGrow: 1, maxWidth: '100%', rowGap: 0 },
  choice: { maxWidth: '100%' },
  pill: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  checkedPill: { backgroundColor: colors.text },
}));
