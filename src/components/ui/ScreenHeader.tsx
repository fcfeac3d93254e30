import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, MIN_TOUCH_SIZE, spacing } from '../../utils/theme/metrics';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

const MAX_HEADER_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  title: string;
  /** With two people, the name of the one whom the screen belongs to. */
  subtitle?: string;
  /** `close` is for screens that slide up, such as forms. */
  exit?: 'back' | 'close';
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, exit = 'back', trailing }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const textProps = {
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
  } as const;
  return (
    <Row style={styles.stackHeader}>
      <IconButton
        icon={exit === 'back' ? ChevronLeft : X}
        label={t(`common.${exit}`)}
        onPress={navigation.goBack}
      />
      <Column fill>
        <Text preset="bodyStrong" role="heading" {...textProps}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text preset="caption" color="textMuted" {...textProps}>
            {subtitle}
          </Text>
        )}
      </Column>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

export function TabHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <Row gap="md" justify="space-between" style={styles.tabHeader}>
      <Text preset="title" role="heading" maxFontSizeMultiplier={1.2} style={styles.tabTitle}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackHeader: { minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.sm },
  trailing: { minWidth: MIN_TOUCH_SIZE },
  tabHeader: {
    minHeight: HEADER_HEIGHT,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
  },
  tabTitle: { flexShrink: 0 },
});
