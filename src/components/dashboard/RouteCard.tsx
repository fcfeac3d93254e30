import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Eligibility } from '../../utils/eligibility/assessEligibility';
import type { ResidenceAssessment } from '../../utils/eligibility/assessResidence';
import { describeOutlook } from '../../utils/eligibility/describeOutlook';
import { getCompletedFraction } from '../../utils/eligibility/listThresholds';
import { formatNumber } from '../../utils/i18n/formatNumber';
import { spacing } from '../../utils/theme/metrics';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useEligibility';
import { Divider } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { HeroCard } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ProgressTrail } from './ProgressTrail';
import { RouteStatistics } from './RouteStatistics';

function MissingArrival() {
  const { t } = useTranslation();
  return (
    <>
      <Text preset="title" color="onHero" style={styles.missingArrivalTitle}>
        {t('dashboard.routeCard.noArrivalTitle')}
      </Text>
      <Column aria-hidden>
        <ProgressTrail fraction={0} />
      </Column>
      <Text preset="secondary" color="onHero">
        {t('dashboard.routeCard.noArrivalBody')}
      </Text>
    </>
  );
}

function ResidenceCount({
  eligibility,
  residence,
}: {
  eligibility: Eligibility;
  residence: ResidenceAssessment;
}) {
  const { t } = useTranslation();
  const { countedDays, requiredDays } = residence.progress[eligibility.route];
  const { title, lines, statutoryLine } = describeOutlook(residence, eligibility.route);
  return (
    <>
      <Figure
        isOnHero
        preset="figure"
        value={formatNumber(countedDays)}
        unit={t('dashboard.routeCard.ofDays', { count: requiredDays })}
      />
      <ProgressTrail fraction={getCompletedFraction(residence, eligibility.route)} />
      <RouteStatistics eligibility={eligibility} residence={residence} />
      <Divider color="onHeroFaint" />
      <Column accessible style={styles.outlook}>
        <Text preset="secondaryStrong" color="onHero">
          {title}
        </Text>
        {(statutoryLine ? [...lines, statutoryLine] : lines).map((line) => (
          <Text key={line} preset="caption" color="onHero">
            {line}
          </Text>
        ))}
      </Column>
    </>
  );
}

export function RouteCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const eligibility = useEligibility();
  const { route, residence } = eligibility;
  return (
    <HeroCard>
      <Row justify="space-between" style={styles.header}>
        <Text preset="bodyStrong" color="onHero" role="heading">
          {t(`residence.routes.${route}`)}
        </Text>
        <Touchable onPress={() => navigation.navigate('Residence')} style={styles.link}>
          <Row gap="xs">
            <Text preset="secondary" color="onHero" align="right">
              {t('residence.title')}
            </Text>
            <Icon icon={ChevronRight} size={16} color="onHero" />
          </Row>
        </Touchable>
      </Row>
      {residence ? (
        <ResidenceCount eligibility={eligibility} residence={residence} />
      ) : (
        <MissingArrival />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // The margins take back the height of the link's touch target.
  header: { marginTop: -spacing.md, marginBottom: -spacing.lg, zIndex: 1 },
  link: { flexShrink: 1 },
  missingArrivalTitle: { paddingTop: spacing.xs, paddingRight: spacing.xl },
  outlook: { gap: 3 },
});
