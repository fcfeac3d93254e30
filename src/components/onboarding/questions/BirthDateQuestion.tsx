import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { createBirthAnswerSchema } from '../../../utils/people/answerSchemas';
import { useToday } from '../../runtime/useRuntime';
import { RowGroup } from '../../ui/Card';
import { useAppForm } from '../../ui/form/useAppForm';
import { QuestionLayout, type AnswerQuestionProps } from '../QuestionLayout';

export function BirthDateQuestion({ answers, onAnswer }: AnswerQuestionProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: createBirthAnswerSchema(answers, useToday()),
    initialValues: { wasMinorResident: answers.birthDate !== null, birthDate: answers.birthDate },
    onSubmit: onAnswer,
  });
  const wasMinorResident = useStore(form.store, (state) => state.values.wasMinorResident);
  const title = t('onboarding.birthDate.title');
  const options = [
    { value: false, label: t('onboarding.birthDate.no') },
    { value: true, label: t('onboarding.birthDate.yes') },
  ];
  return (
    <QuestionLayout form={form} title={title} body={t('onboarding.birthDate.body')}>
      <form.AppField name="wasMinorResident">
        {(field) => <field.ChoiceField label={title} options={options} />}
      </form.AppField>
      <form.AppField name="birthDate">
        {(field) =>
          wasMinorResident && (
            <RowGroup>
              <field.DateField
                label={t('onboarding.birthDate.label')}
                suggestedDate={answers.arrivalDate}
              />
            </RowGroup>
          )
        }
      </form.AppField>
    </QuestionLayout>
  );
}
