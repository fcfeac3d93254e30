import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { createCurrentPermitSchema } from '../../../utils/permits/permitSchemas';
import { getEndDateLabel } from '../../../utils/permits/permitText';
import { useToday } from '../../runtime/useRuntime';
import { RowGroup } from '../../ui/Card';
import { Footnote } from '../../ui/Footnote';
import { useAppForm } from '../../ui/form/useAppForm';
import { QuestionLayout, type DraftQuestionProps } from '../QuestionLayout';
import { PermitTypeField } from './PermitTypeField';

export function PermitQuestion({ draft, onAnswer }: DraftQuestionProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: createCurrentPermitSchema(useToday()),
    initialValues: draft.currentPermit ?? { type: null, startDate: null, endDate: null },
    onSubmit: (currentPermit) => onAnswer({ currentPermit }),
  });
  const type = useStore(form.store, (state) => state.values.type);
  const startLabel =
    type === 'B' || type === 'C'
      ? t('onboarding.permit.firstBegan', { letter: type })
      : t('permits.form.startDate');

  return (
    <QuestionLayout
      form={form}
      title={t('onboarding.permit.title')}
      body={t('onboarding.permit.body')}
    >
      <form.AppField name="type">{() => <PermitTypeField />}</form.AppField>
      {type !== null && (
        <>
          <RowGroup>
            <form.AppField name="startDate">
              {(field) => (
                <field.DateField label={startLabel} suggestedDate={draft.answers.arrivalDate} />
              )}
            </form.AppField>
            <form.AppField name="endDate">
              {(field) => <field.DateField label={getEndDateLabel(type)} isOptional />}
            </form.AppField>
          </RowGroup>
          <Footnote>{t('onboarding.permit.hint')}</Footnote>
        </>
      )}
    </QuestionLayout>
  );
}
