import { useTranslation } from 'react-i18next';
import { createSpouseAnswerSchema } from '../../../utils/people/answerSchemas';
import { SPOUSE_CITIZENSHIP_ORIGINS } from '../../../utils/people/person';
import { useToday } from '../../runtime/useRuntime';
import { RowGroup } from '../../ui/Card';
import { useAppForm } from '../../ui/form/useAppForm';
import { SectionHeader } from '../../ui/SectionHeader';
import { QuestionLayout, type AnswerQuestionProps } from '../QuestionLayout';

export function SwissSpouseQuestion({ answers, onAnswer }: AnswerQuestionProps) {
  const { t } = useTranslation();
  const { marriageDate, spouseCitizenshipOrigin } = answers;
  const form = useAppForm({
    schema: createSpouseAnswerSchema(answers, useToday()),
    initialValues: { marriageDate, spouseCitizenshipOrigin },
    onSubmit: onAnswer,
  });
  const originQuestion = t('onboarding.swissSpouse.originQuestion');
  const originOptions = SPOUSE_CITIZENSHIP_ORIGINS.map((value) => ({
    value,
    label: t(`onboarding.swissSpouse.origins.${value}.label`),
    description: t(`onboarding.swissSpouse.origins.${value}.description`),
  }));
  return (
    <QuestionLayout
      form={form}
      title={t('onboarding.swissSpouse.title')}
      body={t('onboarding.swissSpouse.body')}
    >
      <RowGroup>
        <form.AppField name="marriageDate">
          {(field) => <field.DateField label={t('onboarding.swissSpouse.dateLabel')} />}
        </form.AppField>
      </RowGroup>
      <SectionHeader title={originQuestion} />
      <form.AppField name="spouseCitizenshipOrigin">
        {(field) => <field.ChoiceField label={originQuestion} options={originOptions} />}
      </form.AppField>
    </QuestionLayout>
  );
}
