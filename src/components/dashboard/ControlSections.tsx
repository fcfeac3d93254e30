import CircleCheck from 'lucide-react-native/icons/circle-check';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import type { Eligibility } from '../../utils/eligibility/assessEligibility';
import type { Requirement } from '../../utils/requirements/listRequirements';
import { isMarkedKind } from '../../utils/requirements/requirement';
import { RequirementRow } from '../eligibility/RequirementRow';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useEligibility';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { IconTile } from '../ui/Tile';

const MAX_ROW_COUNT = 3;

/** A computed requirement is actionable while an answer is missing or the C can be asked for. */
function isActionable({ kind, status }: Requirement, { residence, today }: Eligibility): boolean {
  if (isMarkedKind(kind) || status === 'unknown') return true;
  const requestDate = residence?.cPermitCount.requestDate ?? null;
  return kind === 'cPermit' && status === 'notMet' && requestDate !== null && requestDate <= today;
}

/** The open requirements, split into what the user can act on and what they have to wait for. */
export function ControlSections() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const eligibility = useEligibility();
  const { requirements, route } = eligibility;
  const openRequirements = requirements.filter(({ status }) => status !== 'met');
  const actionableRequirements = openRequirements.filter((requirement) =>
    isActionable(requirement, eligibility),
  );
  const awaitedRequirements = openRequirements.filter(
    (requirement) => !actionableRequirements.includes(requirement),
  );
  const showAllAction = {
    label: t('dashboard.control.showAll', { count: actionableRequirements.length }),
    onPress: () => navigation.navigate('Tabs', { screen: 'Eligibility' }),
  };

  return (
    <>
      <SectionHeader
        title={t('dashboard.control.inside')}
        action={actionableRequirements.length > MAX_ROW_COUNT ? showAllAction : undefined}
      />
      <RowGroup>
        {actionableRequirements.slice(0, MAX_ROW_COUNT).map((requirement) => (
          <RequirementRow key={requirement.kind} requirement={requirement} />
        ))}
        {actionableRequirements.length === 0 && (
          <ListRow
            title={t('dashboard.control.doneTitle')}
            subtitle={t('dashboard.control.doneBody')}
            leading={<IconTile icon={CircleCheck} tone="success" />}
          />
        )}
      </RowGroup>
      <SectionHeader title={t('dashboard.control.outside')} />
      <RowGroup>
        {awaitedRequirements.map((requirement) => (
          <RequirementRow key={requirement.kind} requirement={requirement} />
        ))}
        <ListRow
          title={t('dashboard.control.decision')}
          subtitle={t(`dashboard.control.decisionBody.${route}`)}
          trailing={<Icon icon={Landmark} color="textMuted" />}
        />
      </RowGroup>
    </>
  );
}
