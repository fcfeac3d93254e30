import { useTranslation } from 'react-i18next';
import type { Requirement } from '../../utils/requirements/listRequirements';
import {
  describeRequirementState,
  getRequirementTitle,
} from '../../utils/requirements/requirementText';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useEligibility';
import { ListRow } from '../ui/ListRow';
import { StatusChip } from '../ui/StatusChip';

export function RequirementRow({ requirement }: { requirement: Requirement }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const eligibility = useEligibility();
  const { kind, status, hasExpiredDocument } = requirement;
  return (
    <ListRow
      title={getRequirementTitle(kind, eligibility)}
      subtitle={
        hasExpiredDocument
          ? t('eligibility.summary.expiredDocument')
          : describeRequirementState(requirement, eligibility)
      }
      subtitleColor={hasExpiredDocument ? 'accent' : 'textMuted'}
      trailing={<StatusChip status={status} />}
      onPress={() => navigation.navigate('Requirement', { kind })}
    />
  );
}
