import { useTranslation } from 'react-i18next';
import { cantonAnswerSchema } from '../../../utils/people/answerSchemas';
import { listCantonOptions } from '../../people/cantonOptions';
import { useAppForm } from '../../ui/form/useAppForm';
import { QuestionLayout, type AnswerQuestionProps } from '../QuestionLayout';

export function CantonQuestion({ answers, onAnswer }: AnswerQuestionProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: cantonAnswerSchema,
    initialValues: { canton: answers.canton },
    onSubmit: onAnswer,
  });
  return (
    <QuestionLayout
      form={form}
      title={t('onboarding.canton.title')}
      body={t('onboarding.canton.body')}
    >
      <form.AppField name="canton">
        {(field) => (
          <field.ChoiceField label={t('onboarding.canton.label')} options={listCantonOptions()} />
        )}
      </form.AppField>
    </QuestionLayout>
  );
}
