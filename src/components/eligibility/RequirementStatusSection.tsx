import { useTranslation } from 'react-i18next';
import type { Requirement } from '../../utils/requirements/listRequirements';
import { isMarkedKind } from '../../utils/requirements/requirement';
import { describeRequirementState } from '../../utils/requirements/requirementText';
import { updatePerson } from '../../utils/store/personActions';
import { updateRequirementMark } from '../../utils/store/requirementActions';
import type { Destination } from '../navigation/routes';
import { useOpenDestination } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useEligibility';
import { useRunAction } from '../runtime/useRunAction';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusChip } from '../ui/StatusChip';
import { SwitchRow } from '../ui/SwitchRow';
import { MarkControl } from './MarkControl';

/** The screen that holds the answers behind each computed requirement. */
const SOURCE_DESTINATIONS = {
  residence: { name: 'Residence' },
  cPermit: { name: 'Permits' },
  marriage: { name: 'EditAnswer', params: { step: 'swissSpouse' } },
} satisfies Record<string, Destination>;

export function RequirementStatusSection({ requirement }: { requirement: Requirement }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const openDestination = useOpenDestination();
  const eligibility = useEligibility();
  const { person } = eligibility.profile;
  const { kind, status } = requirement;

  return (
    <>
      <SectionHeader title={t('eligibility.detail.statusTitle')} />
      {isMarkedKind(kind) ? (
        <MarkControl
          value={status}
          onChange={(newStatus) =>
            runAction((runtime) =>
              updateRequirementMark(runtime, person.id, kind, { status: newStatus }),
            )
          }
        />
      ) : (
        <RowGroup>
          <ListRow
            title={describeRequirementState(requirement, eligibility)}
            trailing={<StatusChip status={status} />}
          />
          {kind === 'cPermit' && eligibility.permit.current?.type !== 'C' && (
            <SwitchRow
              title={t('eligibility.cPermit.appliedSwitch')}
              subtitle={t('eligibility.cPermit.appliedSwitchBody')}
              value={person.hasAppliedForCPermit}
              onChange={(hasAppliedForCPermit) =>
                runAction((runtime) => updatePerson(runtime, person.id, { hasAppliedForCPermit }))
              }
            />
          )}
          <ListRow
            title={t(`eligibility.detail.sources.${kind}`)}
            onPress={() => openDestination(SOURCE_DESTINATIONS[kind])}
          />
        </RowGroup>
      )}
    </>
  );
}
