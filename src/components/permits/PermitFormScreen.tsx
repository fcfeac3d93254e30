import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { createPermitSchema } from '../../utils/permits/permitSchemas';
import { addPermit, deletePermit, updatePermit } from '../../utils/store/permitActions';
import type { ScreenProps } from '../navigation/routes';
import { PersonFormScreen } from '../people/PersonFormScreen';
import { useEligibility } from '../people/useEligibility';
import { DeleteButton } from '../ui/DeleteButton';
import { Footnote } from '../ui/Footnote';
import { useAppForm } from '../ui/form/useAppForm';
import { useFormExit } from '../ui/form/useFormExit';
import { PermitFields } from './PermitFields';

export function PermitFormScreen({ route: { params } }: ScreenProps<'PermitForm'>) {
  const { t } = useTranslation();
  const { profile, today } = useEligibility();
  const formExit = useFormExit();
  const [storedPermit] = useState(() => profile.permits.find(({ id }) => id === params?.permitId));
  const otherStartDates = profile.permits
    .filter(({ id }) => id !== storedPermit?.id)
    .map(({ startDate }) => startDate);
  const { startDate = null, endDate = null } = storedPermit ?? params ?? {};

  const form = useAppForm({
    schema: v.object({ permit: createPermitSchema(otherStartDates, today) }),
    initialValues: { permit: { type: storedPermit?.type ?? null, startDate, endDate } },
    onSubmit: ({ permit }) =>
      formExit.saveAndClose((runtime) =>
        storedPermit
          ? updatePermit(runtime, storedPermit, permit)
          : addPermit(runtime, profile.person.id, permit),
      ),
  });

  return (
    <PersonFormScreen
      form={form}
      formExit={formExit}
      title={t(storedPermit ? 'permits.form.editTitle' : 'permits.form.newTitle')}
      submitLabel={t('permits.form.save')}
    >
      <PermitFields form={form} fields="permit" />
      <form.Subscribe selector={(state) => state.values.permit.type}>
        {(type) => (
          <Footnote>{t(type === 'C' ? 'permits.form.cardHint' : 'permits.form.hint')}</Footnote>
        )}
      </form.Subscribe>
      {storedPermit && (
        <DeleteButton
          label={t('permits.form.delete')}
          confirmationTitle={t('permits.form.deleteTitle')}
          confirmationBody={t('permits.form.deleteBody', {
            name: t(`permits.types.${storedPermit.type}.name`),
            date: storedPermit.startDate,
          })}
          onDelete={() =>
            formExit.saveAndClose((runtime) => deletePermit(runtime, storedPermit.id))
          }
        />
      )}
    </PersonFormScreen>
  );
}
