import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface RecoveryScreenProps {
  cause: 'database' | 'render';
  onRetry: () => void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={Wrench}
        title={t(`recovery.${cause}.title`)}
        body={t(`recovery.${cause}.body`)}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </Screen>
  );
}
