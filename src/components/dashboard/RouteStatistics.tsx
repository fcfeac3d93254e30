import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Eligibility } from '../../utils/eligibility/assessEligibility';
import type { ResidenceAssessment } from '../../utils/eligibility/assessResidence';
import { listThresholds, type Threshold } from '../../utils/eligibility/listThresholds';
import { formatDaysAsYears } from '../../utils/i18n/formatDuration';
import { getRequirement, ROUTE_CONDITION_KINDS } from '../../utils/requirements/listRequirements';
import { spacing } from '../../utils/theme/metrics';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useIsNarrow } from '../ui/useAvailableWidth';

function Statistic({ label, value, isMet }: { label: string; value: string; isMet?: boolean }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Column accessible role="group" aria-label={t('common.labelledValue', { label, value })}>
      <Text preset="caption" color="onHero">
        {label}
      </Text>
      <Row gap="xs">
        <Text preset={isNarrow ? 'secondaryStrong' : 'bodyStrong'} color="onHero">
          {value}
        </Text>
        {isMet && <Icon icon={CircleCheck} size={16} color="onHero" />}
      </Row>
    </Column>
  );
}

function ThresholdStatistic({ threshold }: { threshold: Threshold }) {
  const { t } = useTranslation();
  const { name, days, requiredDays, isMet } = threshold;
  if (name === 'total' || name === 'simplifiedTotal') {
    return <Statistic label={t('dashboard.routeCard.counted')} value={formatDaysAsYears(days)} />;
  }
  return (
    <Statistic
      label={t(`dashboard.routeCard.${name}`)}
      value={t('dashboard.routeCard.ratio', { days, requiredDays })}
      isMet={isMet}
    />
  );
}

export function RouteStatistics({
  eligibility,
  residence,
}: {
  eligibility: Eligibility;
  residence: ResidenceAssessment;
}) {
  const { t } = useTranslation();
  const conditionKind = ROUTE_CONDITION_KINDS[eligibility.route];
  const { status } = getRequirement(conditionKind, eligibility);
  const [total, recent, ...blockers] = listThresholds(residence, eligibility.route)
    .filter((threshold) => !threshold.isSecondary)
    .map((threshold) => <ThresholdStatistic key={threshold.name} threshold={threshold} />);

  return (
    <>
      <Row justify="space-between" wrap style={styles.firstRow}>
        {total}
        {recent}
        <Statistic
          label={t(`dashboard.routeCard.${conditionKind}`)}
          value={t(
            status === 'outsideControl' ? 'dashboard.routeCard.applied' : `status.${status}`,
          )}
          isMet={status === 'met'}
        />
      </Row>
      {(residence.lastInterruption !== null || blockers.length > 0) && (
        <Row wrap style={styles.secondRow}>
          {residence.lastInterruption && (
            <Statistic
              label={t('dashboard.routeCard.continuous')}
              value={t('time.days', { count: residence.counts.continuousDays })}
            />
          )}
          {blockers}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  firstRow: { rowGap: spacing.md },
  secondRow: { rowGap: spacing.md, columnGap: spacing.xl },
});
