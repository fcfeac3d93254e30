import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { ProgressHeader } from '../ui/ProgressHeader';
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
    <ProgressHeader
      leading={<IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
      caption={personName && t('onboarding.answeringFor', { name: personName })}
      progressLabel={t('onboarding.progress', { number: stepNumber, total: stepCount })}
      fraction={stepNumber / stepCount}
      trailing={<TextButton label={t('onboarding.skip')} align="right" onPress={onSkip} />}
    />
  );
}
