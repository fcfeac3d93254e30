import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { TRIP_KINDS } from '../../utils/trips/trip';
import type { TripFactsValues } from '../../utils/trips/tripSchemas';
import { useToday } from '../runtime/useRuntime';
import { DividedRows } from '../ui/Card';
import { withFieldGroup } from '../ui/form/useAppForm';

const defaultValues: TripFactsValues = {
  startDate: null,
  endDate: null,
  isStillAway: false,
  kind: 'visit',
};

/** Rows for a `RowGroup`. */
export const TripFactsFields = withFieldGroup({
  defaultValues,
  render: function TripFactsFieldGroup({ group }) {
    const { t } = useTranslation();
    const today = useToday();
    // A group that was just removed from its list has no values until it unmounts.
    const { startDate, endDate } = useStore(group.store, (state) => state.values ?? defaultValues);
    const hasStarted = startDate !== null && startDate <= today;
    const kindOptions = TRIP_KINDS.map((value) => ({
      value,
      label: t(`trips.kinds.${value}.label`),
      description: t(`trips.kinds.${value}.description`),
    }));
    return (
      <DividedRows>
        <group.AppField name="startDate">
          {(field) => <field.DateField label={t('trips.form.startDate')} suggestedDate={endDate} />}
        </group.AppField>
        <group.AppField name="endDate">
          {(field) => (
            <field.DateField
              label={t('trips.form.endDate')}
              suggestedDate={startDate}
              isOptional={hasStarted}
            />
          )}
        </group.AppField>
        {hasStarted && endDate === null && (
          <group.AppField name="isStillAway">
            {(field) => (
              <field.SwitchField
                label={t('trips.form.stillAway')}
                description={t('trips.form.stillAwayDescription')}
              />
            )}
          </group.AppField>
        )}
        <group.AppField name="kind">
          {(field) => <field.SelectField label={t('trips.form.kind')} options={kindOptions} />}
        </group.AppField>
      </DividedRows>
    );
  },
});
