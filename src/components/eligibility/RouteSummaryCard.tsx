import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeReadyDate } from '../../utils/eligibility/describeReadyDate';
import type { NaturalisationRoute } from '../../utils/people/person';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useEligibility';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { StatusChip } from '../ui/StatusChip';
import { MutedText, Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

function RouteFigures({ route }: { route: NaturalisationRoute }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const eligibility = useEligibility();
  const { residence } = eligibility;
  if (!residence) return null;

  const { countedDays: days, requiredDays } = residence.progress[route];
  const figures = t('residence.thresholds.figures', { days, requiredDays });
  return (
    <>
      <Column gap="xs">
        <ProgressBar
          label={figures}
          fraction={days / requiredDays}
          color={days >= requiredDays ? 'success' : 'accent'}
        />
        <Text preset="caption" color="textMuted">
          {figures}
        </Text>
      </Column>
      <Column accessible>
        <Text preset="caption" color="textMuted">
          {t('routes.readyLabel')}
        </Text>
        <Text preset="bodyStrong">{describeReadyDate(eligibility, route)}</Text>
      </Column>
      <TextButton
        label={t('residence.title')}
        onPress={() => navigation.navigate('Residence', { route })}
      />
    </>
  );
}

function AvailabilityChip({ route, isOpen }: { route: NaturalisationRoute; isOpen: boolean }) {
  const { t } = useTranslation();
  const { routeChoice } = useEligibility();
  if (route === routeChoice.route)
    return <Chip icon={Check} tone="inverse" label={t('routes.yours')} />;
  if (isOpen) return <Chip icon={LockOpen} tone="muted" label={t('routes.open')} />;
  if (routeChoice.reason === 'marriageUnanswered') return <StatusChip status="unknown" />;
  return <Chip icon={Lock} tone="muted" label={t('routes.closed')} />;
}

/** One of the two cards that stand side by side on the route comparison. */
export function RouteSummaryCard({ route }: { route: NaturalisationRoute }) {
  const { t } = useTranslation();
  const { routeChoice } = useEligibility();
  const isOpen = route === 'ordinary' || routeChoice.isSimplifiedOpen;
  return (
    <Card style={styles.card}>
      <Row>
        <AvailabilityChip route={route} isOpen={isOpen} />
      </Row>
      <Column gap="xs" style={styles.description}>
        <Text preset="heading" role="heading">
          {t(`routes.shortNames.${route}`)}
        </Text>
        <MutedText>{t(`routes.conditions.${route}`)}</MutedText>
      </Column>
      {isOpen && <RouteFigures route={route} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  description: { flexGrow: 1 },
});
