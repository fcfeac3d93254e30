import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/dates/formatDate';
import { joinDetails } from '../../utils/i18n/joinDetails';
import type { AnswerStep } from '../../utils/onboarding/onboardingDraft';
import { isMarriedToSwiss, type Person } from '../../utils/people/person';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { DividedRows } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

interface AnswerRowProps {
  step: AnswerStep;
  title: string;
  answer: string | null;
}

export function AnswerRow({ step, title, answer }: AnswerRowProps) {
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

export function MarriageRows({ person }: { person: Person }) {
  const { t } = useTranslation();
  const { maritalStatus, hasSwissSpouse, marriageDate } = person;
  const spouseText =
    hasSwissSpouse && t(maritalStatus === 'married' ? 'people.swissSpouse' : 'people.swissPartner');
  return (
    <DividedRows>
      <AnswerRow
        step="maritalStatus"
        title={t('people.rows.maritalStatus')}
        answer={
          maritalStatus &&
          joinDetails(t(`onboarding.maritalStatus.options.${maritalStatus}`), spouseText)
        }
      />
      {isMarriedToSwiss(person) && (
        <AnswerRow
          step="swissSpouse"
          title={t('people.rows.wedding')}
          answer={marriageDate && formatDate(marriageDate)}
        />
      )}
    </DividedRows>
  );
}
