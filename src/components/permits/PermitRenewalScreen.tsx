import { useTranslation } from 'react-i18next';
import { addYears } from '../../utils/dates/isoDate';
import { createRenewalSchema } from '../../utils/permits/permitSchemas';
import { updatePermit } from '../../utils/store/permitActions';
import type { ScreenProps } from '../navigation/routes';
import { PersonScreenHeader } from '../people/PersonScreenHeader';
import { useAppStore, useToday } from '../runtime/useRuntime';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { useAppForm } from '../ui/form/useAppForm';
import { useDiscardGuard, useFormExit } from '../ui/form/useFormExit';
import { Introduction } from '../ui/Introduction';
import { Screen } from '../ui/Screen';
import { getEndDateLabel } from './permitText';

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
  useDiscardGuard(form, formExit);

  return (
    <Screen
      header={<PersonScreenHeader exit="close" title={t('permits.renewal.renewedTitle')} />}
      footer={<Button label={t('common.save')} onPress={form.handleSubmit} />}
    >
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
    </Screen>
  );
}
