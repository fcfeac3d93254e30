import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, spacing } from '../../utils/theme/metrics';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { createThemedStyles, useColors } from '../ui/useColors';

const TIP_WIDTH = 32;

interface SignpostProps {
  title: string;
  body: string;
  onPress: () => void;
  onDismiss?: () => void;
}

/** The next step, shaped like the yellow signpost of a Swiss hiking trail. */
export function Signpost({ title, body, onPress, onDismiss }: SignpostProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View>
      <Touchable onPress={onPress} needsOffscreenAlphaCompositing style={styles.sign}>
        <View style={styles.plate}>
          <Text preset="captionStrong" color="onBright">
            {t('nextStep.label')}
          </Text>
          <Text preset="heading" color="onBright" style={onDismiss && styles.dismissibleTitle}>
            {title}
          </Text>
          <Text preset="secondary" color="onBright" numberOfLines={4}>
            {body}
          </Text>
        </View>
        <View aria-hidden style={styles.tip}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 32 100"
            preserveAspectRatio="none"
            style={StyleSheet.absoluteFill}
          >
            <Path d="M0 0h1l31 50-31 50H0Z" fill={colors.nextStep} />
          </Svg>
        </View>
      </Touchable>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon={X}
            size={16}
            color="onBright"
            label={t('nextStep.dismiss')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sign: { flexDirection: 'row' },
  plate: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    borderTopLeftRadius: radius.button,
    borderBottomLeftRadius: radius.button,
    backgroundColor: colors.nextStep,
  },
  // Overlaps the plate by one point, so that no seam shows between them.
  tip: { width: TIP_WIDTH, marginLeft: -1 },
  dismissibleTitle: { paddingRight: spacing.xl },
  dismiss: { position: 'absolute', top: 0, right: TIP_WIDTH - spacing.sm },
}));
