import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, radius, spacing } from '../../utils/theme/metrics';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles } from './useColors';

export interface ToastMessage {
  kind: 'error' | 'success';
  message: string;
}

const DURATIONS_MS = { error: 12_000, success: 4_000 };

export function Toast({ toast, onClose }: { toast: ToastMessage; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const handleTimeout = useEffectEvent(onClose);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => handleTimeout(), DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Row gap="md" style={[styles.toast, { top: top + HEADER_HEIGHT }]}>
      <Icon icon={toast.kind === 'error' ? CircleAlert : CircleCheck} color="background" />
      <Text role="alert" preset="secondaryStrong" color="background" style={styles.message}>
        {toast.message}
      </Text>
      <IconButton
        icon={X}
        size={18}
        color="background"
        label={t('common.dismissMessage')}
        onPress={onClose}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
