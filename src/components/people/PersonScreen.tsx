import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/dates/formatDate';
import { sortPermits } from '../../utils/permits/permit';
import type { ScreenProps } from '../navigation/routes';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { AnswerRow, MarriageRows } from './AnswerRows';
import { DeletePersonButton } from './DeletePersonButton';
import { PersonScreenHeader } from './PersonScreenHeader';
import { useEligibility } from './useEligibility';

export function PersonScreen({ navigation }: ScreenProps<'Person'>) {
  const { t } = useTranslation();
  const { person, permits, trips } = useEligibility().profile;
  const { arrivalDate, birthDate, canton, filedDate } = person;
  const permitNames = sortPermits(permits).map(({ type }) => t(`permits.types.${type}.name`));

  return (
    <Screen header={<PersonScreenHeader title={t('people.answersTitle')} />}>
      <RowGroup>
        <AnswerRow step="name" title={t('onboarding.name.label')} answer={person.name} />
        <AnswerRow
          step="canton"
          title={t('onboarding.canton.label')}
          answer={canton && t(`cantons.${canton}`)}
        />
      </RowGroup>

      <SectionHeader title={t('people.sections.residence')} />
      <RowGroup>
        <AnswerRow
          step="arrival"
          title={t('onboarding.arrival.label')}
          answer={arrivalDate && formatDate(arrivalDate)}
        />
        <ListRow
          title={t('people.rows.permits')}
          subtitle={permitNames.join(', ') || t('people.noneEntered')}
          onPress={() => navigation.navigate('Permits')}
        />
        <ListRow
          title={t('people.rows.trips')}
          subtitle={
            trips.length > 0
              ? t('people.tripCount', { count: trips.length })
              : t('people.noneEntered')
          }
          onPress={() => navigation.navigate('Trips')}
        />
        <AnswerRow
          step="birthDate"
          title={t('onboarding.birthDate.label')}
          answer={birthDate ? formatDate(birthDate) : t('people.birthDateUnused')}
        />
      </RowGroup>

      <SectionHeader title={t('people.sections.route')} />
      <RowGroup>
        <MarriageRows person={person} />
        <ListRow
          title={t('filing.title')}
          subtitle={filedDate ? t('people.filedOn', { date: filedDate }) : t('people.notFiled')}
          onPress={() => navigation.navigate('Filing')}
        />
      </RowGroup>
      <DeletePersonButton />
    </Screen>
  );
}
