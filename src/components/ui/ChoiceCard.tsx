import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { radius } from '../../utils/theme/metrics';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './OptionSheet';
import { LetterTile } from './Tile';
import { Touchable } from './Touchable';
import { createThemedStyles } from './useColors';

interface ChoiceCardProps {
  option: Omit<Option<unknown>, 'value'>;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceCard({ option, isSelected, onPress }: ChoiceCardProps) {
  const styles = useStyles();
  const { label, description, letters } = option;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <ListRow
        title={label}
        subtitle={description}
        leading={
          letters !== undefined && (
            <LetterTile letters={letters} tone={isSelected ? 'inverse' : 'neutral'} />
          )
        }
        trailing={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size={22}
            color={isSelected ? 'text' : 'textMuted'}
          />
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text },
}));
