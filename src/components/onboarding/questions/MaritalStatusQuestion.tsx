import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { maritalAnswerSchema } from '../../../utils/people/answerSchemas';
import { MARITAL_STATUSES } from '../../../utils/people/person';
import { useAppForm } from '../../ui/form/useAppForm';
import { Notice } from '../../ui/Notice';
import { SectionHeader } from '../../ui/SectionHeader';
import { QuestionLayout, type AnswerQuestionProps } from '../QuestionLayout';

export function MaritalStatusQuestion({ answers, onAnswer }: AnswerQuestionProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: maritalAnswerSchema,
    initialValues: { maritalStatus: answers.maritalStatus, hasSwissSpouse: answers.hasSwissSpouse },
    onSubmit: onAnswer,
  });
  const { maritalStatus, hasSwissSpouse } = useStore(form.store, (state) => state.values);
  const isPartnership = maritalStatus === 'registeredPartnership';
  const title = t('onboarding.maritalStatus.title');
  const spouseQuestion = t(
    `onboarding.maritalStatus.${isPartnership ? 'partnerQuestion' : 'spouseQuestion'}`,
  );
  const statusOptions = MARITAL_STATUSES.map((value) => ({
    value,
    label: t(`onboarding.maritalStatus.options.${value}`),
    description:
      value === 'notMarried' ? t('onboarding.maritalStatus.notMarriedDescription') : undefined,
  }));
  const spouseOptions = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];
  return (
    <QuestionLayout form={form} title={title} body={t('onboarding.maritalStatus.body')}>
      <form.AppField name="maritalStatus">
        {(field) => <field.ChoiceField label={title} options={statusOptions} />}
      </form.AppField>
      {(maritalStatus === 'married' || isPartnership) && (
        <>
          <SectionHeader title={spouseQuestion} />
          <form.AppField name="hasSwissSpouse">
            {(field) => <field.ChoiceField label={spouseQuestion} options={spouseOptions} />}
          </form.AppField>
        </>
      )}
      {isPartnership && hasSwissSpouse && (
        <Notice
          tone="info"
          title={t('onboarding.maritalStatus.partnerTitle')}
          body={t('onboarding.maritalStatus.partnerBody')}
        />
      )}
    </QuestionLayout>
  );
}
