import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { fontFamilies } from '../../utils/theme/fonts';
import { spacing } from '../../utils/theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { createThemedStyles } from '../ui/useColors';
import type { TabParamList } from './routes';

const TABS: { name: keyof TabParamList; icon: LucideIcon }[] = [
  { name: 'Dashboard', icon: House },
  { name: 'Eligibility', icon: Route },
  { name: 'Practice', icon: GraduationCap },
  { name: 'Guides', icon: BookOpen },
  { name: 'Settings', icon: CircleUserRound },
];

// VoiceOver has no trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon icon={icon} size={24} color={color} />
            <Text preset="caption" color={color} allowFontScaling={false} style={styles.label}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  label: { fontSize: 11, fontFamily: fontFamilies.medium },
}));
