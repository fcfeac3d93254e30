import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type ViewProps } from 'react-native';
import type { DeckChange } from '../../utils/practice/progress';
import { getCorrectOption } from '../../utils/practice/question';
import { radius, spacing } from '../../utils/theme/metrics';
import { Chip, type ChipProps } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/useColors';
import { Explanation } from './Explanation';
import type { Feedback } from './usePracticeSession';

const DECK_CHIPS: Record<DeckChange, Omit<ChipProps, 'label'>> = {
  added: { icon: RotateCcw, tone: 'warning' },
  reset: { icon: RotateCcw, tone: 'warning' },
  advanced: { icon: RotateCcw, tone: 'info' },
  cleared: { icon: Check, tone: 'success' },
};

interface FeedbackPanelProps extends Pick<ViewProps, 'onLayout'> {
  feedback: Feedback;
}

export function FeedbackPanel({ feedback, onLayout }: FeedbackPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { question, isCorrect, deckChange } = feedback;
  const title = t(`practice.feedback.${isCorrect ? 'correct' : 'wrong'}`);
  const correction = t('practice.feedback.correction', { answer: getCorrectOption(question).de });
  const announcement = isCorrect ? title : `${title}. ${correction}`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Column gap="sm" onLayout={onLayout} style={styles.panel}>
      <Row justify="space-between" wrap>
        <Text preset="heading" role="heading">
          {title}
        </Text>
        {deckChange && (
          <Chip
            {...DECK_CHIPS[deckChange]}
            label={t(`practice.feedback.deckChanges.${deckChange}`)}
          />
        )}
      </Row>
      {!isCorrect && (
        <Text preset="secondaryStrong" color="success">
          {correction}
        </Text>
      )}
      <Explanation question={question} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingTop: spacing.lg + spacing.xs,
    paddingHorizontal: spacing.lg + spacing.xs,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
  },
}));
