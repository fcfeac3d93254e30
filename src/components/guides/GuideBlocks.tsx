import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, spacing } from '../../utils/theme/metrics';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/useColors';

export function ExampleBlock({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.example}>
      <Row gap="xs">
        <Icon icon={Lightbulb} size={16} color="info" />
        <Text preset="secondaryStrong" color="info">
          {t('guides.example')}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

export function BulletItem({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Row role="listitem" gap="md" align="flex-start">
      <View style={styles.bullet} />
      <Column fill>{children}</Column>
    </Row>
  );
}

export function NumberedItem({ number, children }: { number: number; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Row role="listitem" gap="md" align="flex-start">
      <View style={styles.number}>
        <Text preset="secondaryStrong" color="background" maxFontSizeMultiplier={1.2}>
          {number}
        </Text>
      </View>
      <Column fill>{children}</Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  example: {
    marginHorizontal: -spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.infoSoft,
  },
  bullet: {
    width: 6,
    height: 6,
    marginTop: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
