import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import type { PermitValues } from '../../utils/permits/permitSchemas';
import { getEndDateLabel } from '../../utils/permits/permitText';
import { RowGroup } from '../ui/Card';
import { withFieldGroup } from '../ui/form/useAppForm';
import { listPermitOptions } from './permitOptions';

const defaultValues: PermitValues = { type: null, startDate: null, endDate: null };

export const PermitFields = withFieldGroup({
  defaultValues,
  render: function PermitFieldGroup({ group }) {
    const { t } = useTranslation();
    // A group that was just removed from its list has no values until it unmounts.
    const { type, startDate } = useStore(group.store, (state) => state.values ?? defaultValues);
    return (
      <RowGroup>
        <group.AppField name="type">
          {(field) => (
            <field.SelectField label={t('permits.form.type')} options={listPermitOptions()} />
          )}
        </group.AppField>
        <group.AppField name="startDate">
          {(field) => <field.DateField label={t('permits.form.startDate')} />}
        </group.AppField>
        <group.AppField name="endDate">
          {(field) => (
            <field.DateField label={getEndDateLabel(type)} suggestedDate={startDate} isOptional />
          )}
        </group.AppField>
      </RowGroup>
    );
  },
});
