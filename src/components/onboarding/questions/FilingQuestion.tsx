import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { createFilingAnswerSchema } from '../../../utils/people/answerSchemas';
import { FilingFields } from '../../filing/FilingFields';
import { useToday } from '../../runtime/useRuntime';
import { RowGroup } from '../../ui/Card';
import { useAppForm } from '../../ui/form/useAppForm';
import { QuestionLayout, type AnswerQuestionProps } from '../QuestionLayout';

export function FilingQuestion({ answers, onAnswer }: AnswerQuestionProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: createFilingAnswerSchema(answers, useToday()),
    initialValues: {
      hasFiled: answers.filedDate !== null,
      filedDate: answers.filedDate,
      filedCanton: answers.filedCanton ?? answers.canton,
    },
    onSubmit: onAnswer,
  });
  const hasFiled = useStore(form.store, (state) => state.values.hasFiled);
  const title = t('onboarding.filing.title');
  const options = [
    { value: false, label: t('onboarding.filing.no') },
    { value: true, label: t('onboarding.filing.yes') },
  ];
  return (
    <QuestionLayout form={form} title={title} body={t('onboarding.filing.body')}>
      <form.AppField name="hasFiled">
        {(field) => <field.ChoiceField label={title} options={options} />}
      </form.AppField>
      {hasFiled && (
        <RowGroup>
          <FilingFields
            form={form}
            fields={{ filedDate: 'filedDate', filedCanton: 'filedCanton' }}
          />
        </RowGroup>
      )}
    </QuestionLayout>
  );
}
