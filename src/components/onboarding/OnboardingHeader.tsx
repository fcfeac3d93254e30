import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HEADER_HEIGHT, spacing } from '../../utils/theme/metrics';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

interface OnboardingHeaderProps {
  stepNumber: number;
  stepCount: number;
  /** Given while adding a second adult. */
  personName?: string;
  onBack: () => void;
  onSkip: () => void;
}

export function OnboardingHeader({
  stepNumber,
  stepCount,
  personName,
  onBack,
  onSkip,
}: OnboardingHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
      <Column fill gap="xs">
        {personName !== undefined && (
          <Text preset="captionStrong" color="textMuted" align="center" numberOfLines={1}>
            {t('onboarding.answeringFor', { name: personName })}
          </Text>
        )}
        <ProgressBar
          label={t('onboarding.progress', { number: stepNumber, total: stepCount })}
          fraction={stepNumber / stepCount}
        />
      </Column>
      <TextButton label={t('onboarding.skip')} align="right" onPress={onSkip} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingLeft: spacing.sm, paddingRight: spacing.lg },
});
