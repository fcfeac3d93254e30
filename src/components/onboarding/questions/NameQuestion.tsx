import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH, nameAnswerSchema } from '../../../utils/people/answerSchemas';
import { RowGroup } from '../../ui/Card';
import { useAppForm } from '../../ui/form/useAppForm';
import { QuestionFrameContext, QuestionLayout, type AnswerQuestionProps } from '../QuestionLayout';

export function NameQuestion({ answers, onAnswer }: AnswerQuestionProps) {
  const { t } = useTranslation();
  const isAddingSecondAdult = use(QuestionFrameContext)?.isAddingSecondAdult;
  const form = useAppForm({
    schema: nameAnswerSchema,
    initialValues: { name: answers.name ?? '' },
    onSubmit: onAnswer,
  });
  return (
    <QuestionLayout
      form={form}
      title={t(isAddingSecondAdult ? 'onboarding.name.secondAdultTitle' : 'onboarding.name.title')}
      body={t(isAddingSecondAdult ? 'onboarding.name.secondAdultBody' : 'onboarding.name.body')}
    >
      <RowGroup>
        <form.AppField name="name">
          {(field) => (
            <field.TextField
              label={t('onboarding.name.label')}
              placeholder={t('common.optional')}
              maxLength={MAX_NAME_LENGTH}
              autoCapitalize="words"
              autoComplete="given-name"
            />
          )}
        </form.AppField>
      </RowGroup>
    </QuestionLayout>
  );
}
