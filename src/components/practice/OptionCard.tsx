import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AnswerOption } from '../../utils/practice/question';
import { radius, spacing } from '../../utils/theme/metrics';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { createThemedStyles } from '../ui/useColors';
import { GermanText, TranslationText } from './BilingualText';

const MARK_SIZE = 24;
const MARKS = {
  correct: { icon: CircleCheck, color: 'success' },
  wrong: { icon: CircleX, color: 'accent' },
} as const;

export type OptionMark = keyof typeof MARKS;

interface OptionCardProps {
  option: AnswerOption;
  mark?: OptionMark;
  /** Undefined once the question is answered. */
  onPress?: () => void;
}

export function OptionCard({ option, mark, onPress }: OptionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = (
    <Row>
      <Column fill>
        <GermanText preset="bodyStrong">{option.de}</GermanText>
        {option.en !== option.de && <TranslationText>{option.en}</TranslationText>}
      </Column>
      <View style={styles.markSlot}>
        {mark && (
          <View role="img" aria-label={t(`practice.question.optionStates.${mark}`)}>
            <Icon {...MARKS[mark]} size={MARK_SIZE} />
          </View>
        )}
      </View>
    </Row>
  );
  if (onPress) {
    return (
      <Touchable accessibilityLanguage="de-CH" onPress={onPress} style={styles.card}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible style={[styles.card, mark && styles[mark]]}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: 65,
    justifyContent: 'center',
    paddingVertical: 10,
    paddingLeft: 14,
    paddingRight: spacing.md,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  correct: { borderColor: colors.success, backgroundColor: colors.successSoft },
  wrong: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  // Always takes its width, so that the text does not reflow when a mark appears.
  markSlot: { width: MARK_SIZE },
}));
