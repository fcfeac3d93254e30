import { useTranslation } from 'react-i18next';
import { addYears } from '../../utils/dates/isoDate';
import { createRenewalSchema } from '../../utils/permits/permitSchemas';
import { getEndDateLabel } from '../../utils/permits/permitText';
import { updatePermit } from '../../utils/store/permitActions';
import type { ScreenProps } from '../navigation/routes';
import { PersonFormScreen } from '../people/PersonFormScreen';
import { useAppStore, useToday } from '../runtime/useRuntime';
import { RowGroup } from '../ui/Card';
import { useAppForm } from '../ui/form/useAppForm';
import { useFormExit } from '../ui/form/useFormExit';
import { Introduction } from '../ui/Introduction';

/** Asks for a renewed permit's new end date, and keeps its start date. */
export function PermitRenewalScreen({ route }: ScreenProps<'PermitRenewal'>) {
  const { t } = useTranslation();
  const { permitId } = route.params;
  const permit = useAppStore((state) => state.permits.find(({ id }) => id === permitId));
  if (!permit?.endDate) throw new Error(`permitId ${permitId} names no permit with an endDate`);

  const formExit = useFormExit();
  const suggestedDate = addYears(permit.endDate, 1);
  const form = useAppForm({
    schema: createRenewalSchema(permit.endDate, useToday()),
    initialValues: { endDate: null },
    onSubmit: (changes) =>
      formExit.saveAndClose((runtime) => updatePermit(runtime, permit, changes)),
  });

  return (
    <PersonFormScreen form={form} formExit={formExit} title={t('permits.renewal.renewedTitle')}>
      <Introduction
        title={t('permits.renewal.renewedQuestion')}
        body={t('permits.renewal.renewedBody', { date: permit.startDate })}
      />
      <RowGroup>
        <form.AppField name="endDate">
          {(field) => (
            <field.DateField label={getEndDateLabel(permit.type)} suggestedDate={suggestedDate} />
          )}
        </form.AppField>
      </RowGroup>
    </PersonFormScreen>
  );
}
