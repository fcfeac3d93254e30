import { useTranslation } from 'react-i18next';
import { createDecisionSchema } from '../../utils/filing/filingSchemas';
import { DECISION_OUTCOMES, type Person } from '../../utils/people/person';
import { updatePerson } from '../../utils/store/personActions';
import { PersonFormScreen } from '../people/PersonFormScreen';
import { useCurrentPerson } from '../people/useCurrentPerson';
import { useToday } from '../runtime/useRuntime';
import { RowGroup } from '../ui/Card';
import { DeleteButton } from '../ui/DeleteButton';
import { useAppForm } from '../ui/form/useAppForm';
import { useFormExit } from '../ui/form/useFormExit';
import { Introduction } from '../ui/Introduction';

export function DecisionFormScreen() {
  const { t } = useTranslation('translation', { keyPrefix: 'filing.decision' });
  const { id, filedDate, decisionDate, decisionOutcome } = useCurrentPerson();
  const formExit = useFormExit();
  const form = useAppForm({
    schema: createDecisionSchema(filedDate, useToday()),
    initialValues: { decisionOutcome, decisionDate },
    onSubmit: saveDecision,
  });
  const options = DECISION_OUTCOMES.map((value) => ({ value, label: t(`outcomes.${value}`) }));

  function saveDecision(changes: Partial<Person>) {
    return formExit.saveAndClose((runtime) => updatePerson(runtime, id, changes));
  }

  return (
    <PersonFormScreen form={form} formExit={formExit} title={t('title')}>
      <Introduction title={t('question')} body={t('body')} />
      <form.AppField name="decisionOutcome">
        {(field) => <field.ChoiceField label={t('question')} options={options} />}
      </form.AppField>
      <RowGroup>
        <form.AppField name="decisionDate">
          {(field) => <field.DateField label={t('date')} />}
        </form.AppField>
      </RowGroup>
      {decisionOutcome !== null && (
        <DeleteButton
          label={t('remove')}
          confirmationTitle={t('removeTitle')}
          confirmationBody={t('removeBody')}
          onDelete={() => saveDecision({ decisionOutcome: null, decisionDate: null })}
        />
      )}
    </PersonFormScreen>
  );
}
