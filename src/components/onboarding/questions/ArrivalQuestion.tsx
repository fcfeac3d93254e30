import { useTranslation } from 'react-i18next';
import { createArrivalAnswerSchema } from '../../../utils/people/answerSchemas';
import { useToday } from '../../runtime/useRuntime';
import { RowGroup } from '../../ui/Card';
import { Footnote } from '../../ui/Footnote';
import { useAppForm } from '../../ui/form/useAppForm';
import { QuestionLayout, type AnswerQuestionProps } from '../QuestionLayout';

export function ArrivalQuestion({ answers, onAnswer }: AnswerQuestionProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: createArrivalAnswerSchema(answers, useToday()),
    initialValues: { arrivalDate: answers.arrivalDate },
    onSubmit: onAnswer,
  });
  return (
    <QuestionLayout
      form={form}
      title={t('onboarding.arrival.title')}
      body={t('onboarding.arrival.body')}
    >
      <RowGroup>
        <form.AppField name="arrivalDate">
          {(field) => <field.DateField label={t('onboarding.arrival.label')} />}
        </form.AppField>
      </RowGroup>
      <Footnote>{t('onboarding.arrival.hint')}</Footnote>
    </QuestionLayout>
  );
}
