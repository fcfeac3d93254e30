import { useTranslation } from 'react-i18next';
import type { PersonAnswers } from '../../utils/people/person';
import { listCantonOptions } from '../people/cantonOptions';
import { DividedRows } from '../ui/Card';
import { withFieldGroup } from '../ui/form/useAppForm';

const defaultValues: Pick<PersonAnswers, 'filedDate' | 'filedCanton'> = {
  filedDate: null,
  filedCanton: null,
};

/** Rows for a `RowGroup`. */
export const FilingFields = withFieldGroup({
  defaultValues,
  render: function FilingFieldGroup({ group }) {
    const { t } = useTranslation();
    return (
      <DividedRows>
        <group.AppField name="filedDate">
          {(field) => <field.DateField label={t('onboarding.filing.dateLabel')} />}
        </group.AppField>
        <group.AppField name="filedCanton">
          {(field) => (
            <field.SelectField label={t('onboarding.canton.label')} options={listCantonOptions()} />
          )}
        </group.AppField>
      </DividedRows>
    );
  },
});
