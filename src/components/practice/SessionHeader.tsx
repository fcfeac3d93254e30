import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../utils/theme/metrics';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useHeaderName } from '../people/useCurrentPerson';
import { IconButton } from '../ui/IconButton';
import { ProgressHeader } from '../ui/ProgressHeader';
import { Text } from '../ui/Text';

interface SessionHeaderProps {
  questionNumber: number;
  questionCount: number;
}

export function SessionHeader({ questionNumber, questionCount }: SessionHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const personName = useHeaderName();
  const position = { value: questionNumber, total: questionCount };
  return (
    <ProgressHeader
      leading={<IconButton icon={X} label={t('common.close')} onPress={navigation.goBack} />}
      caption={personName}
      progressLabel={t('practice.question.position', position)}
      fraction={questionNumber / questionCount}
      trailing={
        <Text preset="secondaryStrong" style={styles.position}>
          {t('practice.countOfTotal', position)}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  position: { marginLeft: spacing.xs, fontVariant: ['tabular-nums'] },
});
