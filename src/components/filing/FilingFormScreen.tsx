import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { createFilingSchema } from '../../utils/filing/filingSchemas';
import { NATURALISATION_ROUTES, ROUTE_OVERRIDES, type Person } from '../../utils/people/person';
import { updatePerson } from '../../utils/store/personActions';
import { PersonFormScreen } from '../people/PersonFormScreen';
import { useEligibility } from '../people/useEligibility';
import { RowGroup } from '../ui/Card';
import { DeleteButton } from '../ui/DeleteButton';
import { useAppForm } from '../ui/form/useAppForm';
import { useFormExit } from '../ui/form/useFormExit';
import { Introduction } from '../ui/Introduction';
import { FilingFields } from './FilingFields';

const WITHDRAWN_FILING: Partial<Person> = {
  routeOverride: 'auto',
  filedDate: null,
  filedCanton: null,
  decisionDate: null,
  decisionOutcome: null,
};

export function FilingFormScreen() {
  const { t } = useTranslation();
  const { profile, routeChoice, today } = useEligibility();
  const { person } = profile;
  const formExit = useFormExit();
  const form = useAppForm({
    schema: v.object({
      ...createFilingSchema(person, today).entries,
      routeOverride: v.picklist(ROUTE_OVERRIDES),
    }),
    initialValues: {
      filedDate: person.filedDate,
      filedCanton: person.filedCanton ?? person.canton,
      // The automatic choice can change with time, but the route of an application cannot.
      routeOverride: routeChoice.isSimplifiedOpen ? routeChoice.route : person.routeOverride,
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
        <FilingFields form={form} fields={{ filedDate: 'filedDate', filedCanton: 'filedCanton' }} />
        {routeChoice.isSimplifiedOpen && (
          <form.AppField name="routeOverride">
            {(field) => (
              <field.SelectField
                label={t('filing.form.route')}
                options={NATURALISATION_ROUTES.map((value) => ({
                  value,
                  label: t(`residence.routes.${value}`),
                }))}
              />
            )}
          </form.AppField>
        )}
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
