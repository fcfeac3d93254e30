import { useTranslation } from 'react-i18next';
import { createFilingSchema } from '../../utils/filing/filingSchemas';
import type { Person } from '../../utils/people/person';
import { updatePerson } from '../../utils/store/personActions';
import { listCantonOptions } from '../people/cantonOptions';
import { PersonFormScreen } from '../people/PersonFormScreen';
import { useCurrentPerson } from '../people/useCurrentPerson';
import { useToday } from '../runtime/useRuntime';
import { RowGroup } from '../ui/Card';
import { DeleteButton } from '../ui/DeleteButton';
import { useAppForm } from '../ui/form/useAppForm';
import { useFormExit } from '../ui/form/useFormExit';
import { Introduction } from '../ui/Introduction';

const WITHDRAWN_FILING = {
  filedDate: null,
  filedCanton: null,
  decisionDate: null,
  decisionOutcome: null,
};

export function FilingFormScreen() {
  const { t } = useTranslation();
  const person = useCurrentPerson();
  const formExit = useFormExit();
  const form = useAppForm({
    schema: createFilingSchema(person, useToday()),
    initialValues: {
      filedDate: person.filedDate,
      filedCanton: person.filedCanton ?? person.canton,
    },
    onSubmit: saveFiling,
  });

  function saveFiling(changes: Partial<Person>) {
    return formExit.saveAndClose((runtime) => updatePerson(runtime, person.id, changes));
  }

  return (
    <PersonFormScreen form={form} formExit={formExit} title={t('filing.form.title')}>
      <Introduction title={t('filing.form.question')} body={t('filing.form.body')} />
      <RowGroup>
        <form.AppField name="filedDate">
          {(field) => <field.DateField label={t('onboarding.filing.dateLabel')} />}
        </form.AppField>
        <form.AppField name="filedCanton">
          {(field) => (
            <field.SelectField label={t('onboarding.canton.label')} options={listCantonOptions()} />
          )}
        </form.AppField>
      </RowGroup>
      {person.filedDate !== null && (
        <DeleteButton
          label={t('filing.form.withdraw')}
          confirmationTitle={t('filing.form.withdrawTitle')}
          confirmationBody={t('filing.form.withdrawBody')}
          onDelete={() => saveFiling(WITHDRAWN_FILING)}
        />
      )}
    </PersonFormScreen>
  );
}
