import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Eligibility } from '../../utils/eligibility/assessEligibility';
import { spacing } from '../../utils/theme/metrics';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { PersonSwitcher } from '../people/PersonSwitcher';
import { useEligibility } from '../people/useEligibility';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { IconTile } from '../ui/Tile';
import { CPermitCard } from './CPermitCard';
import { ReadinessRow } from './ReadinessRow';
import { RequirementRow } from './RequirementRow';
import { Stage } from './Stage';

/** 4 once all three stages are done. */
function getCurrentStageNumber({ profile, route, permit, requirements }: Eligibility): number {
  if (profile.person.filedDate) return 4;
  if (permit.isValidityInDoubt) return 1;
  if (route === 'ordinary' && permit.cPermitStatus !== 'met') return 1;
  return requirements.every(({ status }) => status === 'met') ? 3 : 2;
}

/** The Path tab. */
export function EligibilityScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const eligibility = useEligibility();
  const { profile, routeChoice, requirements } = eligibility;
  const currentNumber = getCurrentStageNumber(eligibility);

  return (
    <Screen header={<TabHeader title={t('tabs.Eligibility')} trailing={<PersonSwitcher />} />}>
      <RowGroup>
        <ListRow
          title={t(`residence.routes.${routeChoice.route}`)}
          subtitle={t(`routes.reasons.${routeChoice.reason}`)}
          leading={<IconTile icon={Signpost} tone="accent" />}
          onPress={() => navigation.navigate('RouteComparison')}
        />
      </RowGroup>
      {routeChoice.isSimplifiedOpen && profile.person.spouseCitizenshipOrigin === null && (
        <Notice
          tone="warning"
          title={t('onboarding.swissSpouse.originQuestion')}
          body={t('routes.spouseQuestionBody')}
        >
          <Button
            isCompact
            variant="surface"
            label={t('routes.answer')}
            onPress={() => navigation.navigate('EditAnswer', { step: 'swissSpouse' })}
          />
        </Notice>
      )}
      <View style={styles.stages}>
        <Stage
          number={1}
          currentNumber={currentNumber}
          title={t(`eligibility.stages.${routeChoice.route === 'ordinary' ? 'cPermit' : 'permit'}`)}
        >
          <CPermitCard />
        </Stage>
        <Stage
          number={2}
          currentNumber={currentNumber}
          title={t('eligibility.stages.requirements')}
        >
          <RowGroup>
            {requirements.map((requirement) => (
              <RequirementRow key={requirement.kind} requirement={requirement} />
            ))}
          </RowGroup>
        </Stage>
        <Stage
          number={3}
          currentNumber={currentNumber}
          title={t('eligibility.stages.filing')}
          isLast
        >
          <RowGroup>
            <ReadinessRow eligibility={eligibility} />
          </RowGroup>
        </Stage>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ stages: { paddingTop: spacing.sm } });
