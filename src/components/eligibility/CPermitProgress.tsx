import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IsoDate } from '../../utils/dates/isoDate';
import { formatMonthCount } from '../../utils/i18n/formatDuration';
import type { CPermitCount } from '../../utils/permits/cPermitStage';
import { radius, spacing } from '../../utils/theme/metrics';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useEligibility';
import { Figure } from '../ui/Figure';
import { Column, Row } from '../ui/Layout';
import { MutedText } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { createThemedStyles } from '../ui/useColors';

export function CPermitProgress({
  count,
  requestDate,
}: {
  count: CPermitCount;
  requestDate: IsoDate;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { profile, today } = useEligibility();
  const { hasAppliedForCPermit, hasEarlyCEligibility } = profile.person;
  const { countedMonths, requiredYears, includesAssumedDays } = count;
  const duration = formatMonthCount(countedMonths);
  const requestText =
    requestDate <= today
      ? t('eligibility.cPermit.canAsk')
      : t('eligibility.cPermit.askFrom', { date: requestDate });
  const hasRequiredYears = countedMonths >= requiredYears * 12;
  const isWaitingForUnbrokenYears = hasRequiredYears && requestDate > today;

  return (
    <Column gap="sm">
      <Figure
        preset="subtitle"
        value={duration}
        unit={t(`eligibility.cPermit.${hasRequiredYears ? 'yearsNeeded' : 'ofYears'}`, {
          count: requiredYears,
        })}
      />
      <Row
        gap="xs"
        accessible
        role="img"
        aria-label={t('eligibility.cPermit.progressLabel', { duration, count: requiredYears })}
      >
        {Array.from({ length: requiredYears }, (_, yearIndex) => (
          <View key={yearIndex} style={styles.yearTrack}>
            <View
              style={[
                styles.yearBar,
                { width: `${Math.max(0, Math.min(1, countedMonths / 12 - yearIndex)) * 100}%` },
              ]}
            />
          </View>
        ))}
      </Row>
      <MutedText>{hasAppliedForCPermit ? t('eligibility.cPermit.applied') : requestText}</MutedText>
      {isWaitingForUnbrokenYears && <MutedText>{t('eligibility.cPermit.unbroken')}</MutedText>}
      {includesAssumedDays && <MutedText>{t('eligibility.cPermit.assumed')}</MutedText>}
      {(hasEarlyCEligibility || requestDate > today) && (
        <View style={styles.link}>
          <TextButton
            label={t(`eligibility.cPermit.${hasEarlyCEligibility ? 'earlyMarked' : 'earlyPrompt'}`)}
            onPress={() => navigation.navigate('EarlyCPermit')}
          />
        </View>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  yearTrack: {
    flex: 1,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  yearBar: { height: '100%', backgroundColor: colors.accent },
  link: { marginVertical: -spacing.md },
}));
