import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HEADER_HEIGHT, spacing } from '../../utils/theme/metrics';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useHeaderName } from '../people/useCurrentPerson';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { MutedText, Text } from '../ui/Text';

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
    <Row style={styles.header}>
      <IconButton icon={X} label={t('common.close')} onPress={navigation.goBack} />
      <Column fill gap="xs">
        {personName !== undefined && (
          <MutedText preset="captionStrong" align="center" numberOfLines={1}>
            {personName}
          </MutedText>
        )}
        <ProgressBar
          label={t('practice.question.position', position)}
          fraction={questionNumber / questionCount}
        />
      </Column>
      <Text preset="secondaryStrong" style={styles.position}>
        {t('practice.countOfTotal', position)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingLeft: spacing.sm, paddingRight: spacing.lg },
  position: { marginLeft: spacing.xs, fontVariant: ['tabular-nums'] },
});
