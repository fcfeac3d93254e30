import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../utils/theme/metrics';
import type { ScreenProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Contours } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { useIsNarrow } from '../ui/useAvailableWidth';
import { createThemedStyles } from '../ui/useColors';

const FEATURES = [
  { icon: CalendarCheck, textKey: 'welcome.counted' },
  { icon: Scale, textKey: 'welcome.linked' },
  { icon: Lock, textKey: 'welcome.private' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const isFocused = useIsFocused();

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.hero, { paddingTop: top + spacing.xl }]}>
        <Contours />
        <Row gap="md">
          <Logo size={48} />
          <Text preset="subtitle" color="onHero">
            {t('common.appName')}
          </Text>
        </Row>
        <Text preset={isNarrow ? 'title' : 'headline'} color="onHero" role="heading">
          {t('welcome.headline')}
        </Text>
      </View>
      <View style={[styles.footer, { paddingBottom: bottom + spacing.lg }]}>
        <Column gap="md" style={styles.features}>
          {FEATURES.map(({ icon, textKey }) => (
            <Row key={textKey} gap="md">
              <Icon icon={icon} size={22} color="accent" />
              <Text preset="bodyMedium">{t(textKey)}</Text>
            </Row>
          ))}
        </Column>
        <Button label={t('welcome.start')} onPress={() => navigation.navigate('Onboarding')} />
        <TextButton
          label={t('dataExport.restore.title')}
          align="center"
          onPress={() => navigation.navigate('Restore')}
        />
        <Text preset="caption" color="textMuted" align="center">
          {t('common.disclaimer')}
        </Text>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  features: { paddingHorizontal: spacing.sm, paddingTop: spacing.xxl, paddingBottom: spacing.lg },
}));
