import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/dates/formatDate';
import { joinDetails } from '../../utils/i18n/joinDetails';
import type { AnswerStep } from '../../utils/onboarding/onboardingDraft';
import { isMarriedToSwiss } from '../../utils/people/person';
import { sortPermits } from '../../utils/permits/permit';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { PersonScreenHeader } from './PersonScreenHeader';
import { useEligibility } from './useCurrentPerson';

function AnswerRow({
  step,
  title,
  answer,
}: {
  step: AnswerStep;
  title: string;
  answer: string | null;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={title}
      subtitle={answer ?? t('people.notAnswered')}
      onPress={() => navigation.navigate('EditAnswer', { step })}
    />
  );
}

export function PersonScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { person, permits, trips } = useEligibility().profile;
  const { arrivalDate, birthDate, canton, maritalStatus, marriageDate, filedDate } = person;
  const permitNames = sortPermits(permits).map(({ type }) => t(`permits.types.${type}.name`));
  const spouseText = t(maritalStatus === 'married' ? 'people.swissSpouse' : 'people.swissPartner');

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
        <AnswerRow
          step="maritalStatus"
          title={t('people.rows.maritalStatus')}
          answer={
            maritalStatus &&
            joinDetails(
              t(`onboarding.maritalStatus.options.${maritalStatus}`),
              person.hasSwissSpouse && spouseText,
            )
          }
        />
        {isMarriedToSwiss(person) && (
          <AnswerRow
            step="swissSpouse"
            title={t('onboarding.swissSpouse.dateLabel')}
            answer={marriageDate && formatDate(marriageDate)}
          />
        )}
        <AnswerRow
          step="filing"
          title={t('people.rows.filing')}
          answer={filedDate ? t('people.filedOn', { date: filedDate }) : t('people.notFiled')}
        />
      </RowGroup>
    </Screen>
  );
}
