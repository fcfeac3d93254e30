import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../utils/theme/metrics';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/useColors';

interface SessionFooterProps {
  isAnswered: boolean;
  isLastQuestion: boolean;
  onContinue: () => void;
}

/** The hint fills the button's area, so that a double tap on the button cannot hit an option. */
export function SessionFooter({ isAnswered, isLastQuestion, onContinue }: SessionFooterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[styles.footer, isAnswered && styles.answered, { paddingBottom: bottom + spacing.md }]}
    >
      {isAnswered ? (
        <Button
          label={t(`practice.question.${isLastQuestion ? 'finish' : 'next'}`)}
          onPress={onContinue}
        />
      ) : (
        <Text color="textMuted" align="center" style={styles.hint}>
          {t('practice.question.hint')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  answered: { backgroundColor: colors.surface },
  hint: { paddingVertical: spacing.lg },
}));
