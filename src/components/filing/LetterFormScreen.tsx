import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createLetterSchema, MAX_SUMMARY_LENGTH } from '../../utils/filing/filingSchemas';
import { deleteLetter, saveLetter } from '../../utils/store/letterActions';
import { useLetterReminder } from '../alerts/useLetterReminder';
import type { ScreenProps } from '../navigation/routes';
import { PersonFormScreen } from '../people/PersonFormScreen';
import { useEligibility } from '../people/useEligibility';
import { RowGroup } from '../ui/Card';
import { DeleteButton } from '../ui/DeleteButton';
import { Footnote } from '../ui/Footnote';
import { useAppForm } from '../ui/form/useAppForm';
import { useFormExit } from '../ui/form/useFormExit';

export function LetterFormScreen({ route }: ScreenProps<'LetterForm'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'filing.letterForm' });
  const { profile, today } = useEligibility();
  const formExit = useFormExit();
  const { findAlertDate, describeReminder, enableReminders } = useLetterReminder();
  const [storedLetter] = useState(() =>
    profile.letters.find(({ id }) => id === route.params?.letterId),
  );
  const form = useAppForm({
    schema: createLetterSchema(today),
    initialValues: storedLetter ?? {
      receivedOn: today,
      summary: '',
      replyDeadline: null,
      hasReminder: true,
      isAnswered: false,
    },
    onSubmit: async (values) => {
      await formExit.saveAndClose((runtime) =>
        saveLetter(runtime, {
          ...values,
          id: storedLetter?.id ?? runtime.services.createId(),
          personId: profile.person.id,
        }),
      );
      if (formExit.isSaved() && values.hasReminder && findAlertDate(values)) void enableReminders();
    },
  });
  const { replyDeadline, isAnswered, hasReminder } = useStore(form.store, (state) => state.values);
  const hasDeadline = replyDeadline !== null;
  const alertDate = findAlertDate({ replyDeadline, isAnswered });

  return (
    <PersonFormScreen
      form={form}
      formExit={formExit}
      title={t(storedLetter ? 'editTitle' : 'newTitle')}
      submitLabel={t('save')}
    >
      <RowGroup>
        <form.AppField name="receivedOn">
          {(field) => <field.DateField label={t('receivedOn')} />}
        </form.AppField>
        <form.AppField name="summary">
          {(field) => (
            <field.TextAreaField
              label={t('summary')}
              placeholder={t('summaryPlaceholder')}
              maxLength={MAX_SUMMARY_LENGTH}
            />
          )}
        </form.AppField>
      </RowGroup>
      <RowGroup>
        <form.AppField name="replyDeadline">
          {(field) => <field.DateField label={t('replyDeadline')} isOptional />}
        </form.AppField>
        {alertDate !== null && (
          <form.AppField name="hasReminder">
            {(field) => (
              <field.SwitchField
                label={t('reminder.label')}
                description={hasReminder ? describeReminder(alertDate) : t('reminder.off')}
              />
            )}
          </form.AppField>
        )}
        {hasDeadline && (
          <form.AppField name="isAnswered">
            {(field) => <field.SwitchField label={t('isAnswered')} />}
          </form.AppField>
        )}
      </RowGroup>
      {!hasDeadline && <Footnote>{t('hint')}</Footnote>}
      {hasDeadline && !isAnswered && !alertDate && <Footnote>{t('reminder.tooLate')}</Footnote>}
      {storedLetter && (
        <DeleteButton
          label={t('delete')}
          confirmationTitle={t('deleteTitle')}
          confirmationBody={t('deleteBody', { date: storedLetter.receivedOn })}
          onDelete={() =>
            formExit.saveAndClose((runtime) => deleteLetter(runtime, storedLetter.id))
          }
        />
      )}
    </PersonFormScreen>
  );
}
