import { useTranslation } from 'react-i18next';
import type { Eligibility } from '../../utils/eligibility/assessEligibility';
import { describeFilingObstacle } from '../../utils/requirements/requirementText';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ListRow } from '../ui/ListRow';

/** Stage 3 of the Path: whether the person has filed, can file, or what is still missing. */
export function ReadinessRow({ eligibility }: { eligibility: Eligibility }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { profile, route, isReadyToFile } = eligibility;
  const { filedDate } = profile.person;
  const openFiling = () => navigation.navigate('Filing');

  if (filedDate)
    return (
      <ListRow
        title={t('people.filedOn', { date: filedDate })}
        subtitle={t('filing.title')}
        onPress={openFiling}
      />
    );
  if (isReadyToFile) {
    return (
      <ListRow
        title={t('eligibility.filing.readyTitle')}
        subtitle={t(`eligibility.filing.readyBody.${route}`)}
        onPress={openFiling}
      />
    );
  }

  return (
    <ListRow
      title={t('eligibility.filing.notReadyTitle')}
      subtitle={describeFilingObstacle(eligibility)}
      onPress={openFiling}
    />
  );
}
