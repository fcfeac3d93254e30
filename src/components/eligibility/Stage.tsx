import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius } from '../../utils/theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TimelineItem } from '../ui/TimelineItem';
import { createThemedStyles } from '../ui/useColors';

interface StageProps {
  number: number;
  /** The number of the first stage that is not done. */
  currentNumber: number;
  title: string;
  isLast?: boolean;
  children: ReactNode;
}

export function Stage({ number, currentNumber, title, isLast, children }: StageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDone = number < currentNumber;
  const isCurrent = number === currentNumber;
  const marker = (
    <View
      accessible
      role="img"
      aria-label={t(isDone ? 'eligibility.stageDoneLabel' : 'eligibility.stageLabel', { number })}
      style={[styles.marker, isDone && styles.doneMarker, isCurrent && styles.currentMarker]}
    >
      {isDone ? (
        <Icon icon={Check} size={16} color="background" />
      ) : (
        <Text
          preset="secondaryStrong"
          color={isCurrent ? 'onHero' : 'text'}
          allowFontScaling={false}
        >
          {number}
        </Text>
      )}
    </View>
  );
  return (
    <TimelineItem marker={marker} isLast={isLast}>
      <Text preset="heading" role="heading">
        {title}
      </Text>
      {children}
    </TimelineItem>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  doneMarker: { borderColor: colors.success, backgroundColor: colors.success },
  currentMarker: { borderColor: colors.hero, backgroundColor: colors.hero },
}));
