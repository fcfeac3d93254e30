import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ResidenceAssessment } from '../../utils/eligibility/assessResidence';
import { listThresholds, type Threshold } from '../../utils/eligibility/listThresholds';
import { joinDetails } from '../../utils/i18n/joinDetails';
import type { NaturalisationRoute } from '../../utils/people/person';
import { getRequirement, ROUTE_CONDITION_KINDS } from '../../utils/requirements/listRequirements';
import { useEligibility } from '../people/useEligibility';
import { Card, Divider } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { StatusChip } from '../ui/StatusChip';
import { MutedText, Text } from '../ui/Text';

function ThresholdBar({
  threshold: { name, days, requiredDays, isMet },
}: {
  threshold: Threshold;
}) {
  const { t } = useTranslation();
  const label = t(`residence.thresholds.${name}`);
  return (
    <Column gap="sm">
      <Row>
        <Column fill>
          <Text preset="secondaryStrong">{label}</Text>
          <Text preset="caption" color="textMuted">
            {joinDetails(
              t('residence.thresholds.figures', { days, requiredDays }),
              name === 'unbrokenRecent' && t('residence.thresholds.includesTrips'),
            )}
          </Text>
        </Column>
        {isMet ? (
          <StatusChip status="met" />
        ) : (
          <MutedText align="right" style={styles.missingDays}>
            {t('residence.thresholds.missing', { count: requiredDays - days })}
          </MutedText>
        )}
      </Row>
      <ProgressBar
        label={label}
        fraction={days / requiredDays}
        color={isMet ? 'success' : 'accent'}
      />
    </Column>
  );
}

export function ThresholdsCard({
  residence,
  route,
}: {
  residence: ResidenceAssessment;
  route: NaturalisationRoute;
}) {
  const { t } = useTranslation();
  const conditionKind = ROUTE_CONDITION_KINDS[route];
  const condition = getRequirement(conditionKind, useEligibility());
  return (
    <Card>
      <Column gap="lg">
        {listThresholds(residence, route).map((threshold) => (
          <ThresholdBar key={threshold.name} threshold={threshold} />
        ))}
        <Divider />
      </Column>
      <Row justify="space-between" wrap>
        <Text preset="secondaryStrong">{t(`residence.thresholds.${conditionKind}`)}</Text>
        <StatusChip status={condition.status} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ missingDays: { maxWidth: '45%' } });
