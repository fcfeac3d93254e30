import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { formatDateRange } from '../../../utils/dates/formatDate';
import { addDays } from '../../../utils/dates/isoDate';
import { getEarlierPermitGap } from '../../../utils/onboarding/onboardingDraft';
import { createEarlierPermitsSchema } from '../../../utils/permits/permitSchemas';
import { PermitFields } from '../../permits/PermitFields';
import { useToday } from '../../runtime/useRuntime';
import { useAppForm } from '../../ui/form/useAppForm';
import { QuestionLayout, type DraftQuestionProps } from '../QuestionLayout';
import { ListActions } from './ListActions';

export function EarlierPermitsQuestion({ draft, onAnswer }: DraftQuestionProps) {
  const { t } = useTranslation();
  const gap = getEarlierPermitGap(draft);
  if (!gap) throw new Error('EarlierPermitsQuestion needs arrivalDate < currentPermit.startDate');

  const form = useAppForm({
    schema: createEarlierPermitsSchema(addDays(gap.endDate, 1), useToday()),
    initialValues: {
      earlierPermits:
        draft.earlierPermits.length > 0 ? draft.earlierPermits : [{ type: null, ...gap }],
    },
    onSubmit: onAnswer,
  });
  const permits = useStore(form.store, (state) => state.values.earlierPermits);
  const lastEndDate = permits.at(-1)?.endDate;
  const nextStartDate = lastEndDate && lastEndDate < gap.endDate ? addDays(lastEndDate, 1) : null;

  return (
    <QuestionLayout
      form={form}
      title={t('onboarding.earlierPermits.title')}
      body={t('onboarding.earlierPermits.body', {
        dateRange: formatDateRange(gap.startDate, gap.endDate),
      })}
    >
      {permits.map((_, index) => (
        <PermitFields key={index} form={form} fields={`earlierPermits[${index}]`} />
      ))}
      <ListActions
        itemCount={permits.length}
        onAdd={() =>
          form.pushFieldValue('earlierPermits', {
            type: null,
            startDate: nextStartDate,
            endDate: gap.endDate,
          })
        }
        onRemove={(index) => form.removeFieldValue('earlierPermits', index)}
      />
    </QuestionLayout>
  );
}
