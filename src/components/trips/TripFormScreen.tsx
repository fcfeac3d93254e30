import { useStore } from '@tanstack/react-form';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { deleteTrip, saveTrip } from '../../utils/store/tripActions';
import {
  createTripSchema,
  MAX_DESTINATION_LENGTH,
  toTripFactsValues,
} from '../../utils/trips/tripSchemas';
import { describeTrip } from '../../utils/trips/tripText';
import type { ScreenProps } from '../navigation/routes';
import { useEligibility } from '../people/useEligibility';
import { useAppStore } from '../runtime/useRuntime';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { DeleteButton } from '../ui/DeleteButton';
import { Footnote } from '../ui/Footnote';
import { useAppForm } from '../ui/form/useAppForm';
import { useDiscardGuard } from '../ui/form/useDiscardGuard';
import { useFormExit } from '../ui/form/useFormExit';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ParticipantsField } from './ParticipantsField';
import { TripFactsFields } from './TripFactsFields';
import { TripPreviewCard } from './TripPreviewCard';

export function TripFormScreen({ route }: ScreenProps<'TripForm'>) {
  const { t } = useTranslation();
  const { tripId, startDate = null, endDate = null, kind = 'visit' } = route.params ?? {};
  const { profile, today } = useEligibility();
  const people = useAppStore((state) => state.people);
  const formExit = useFormExit();
  const [storedTrip] = useState(() => profile.trips.find(({ id }) => id === tripId));
  const schema = useMemo(() => createTripSchema(today), [today]);

  const form = useAppForm({
    schema,
    initialValues: {
      destination: storedTrip?.destination ?? '',
      facts: storedTrip
        ? toTripFactsValues(storedTrip)
        : { startDate, endDate, kind, isStillAway: false },
      participantIds: storedTrip?.participantIds ?? [profile.person.id],
    },
    onSubmit: ({ facts, ...details }) =>
      formExit.saveAndClose((runtime) =>
        saveTrip(runtime, {
          ...facts,
          ...details,
          id: storedTrip?.id ?? runtime.services.createId(),
        }),
      ),
  });
  useDiscardGuard(form, formExit);

  const facts = useStore(form.store, (state) => state.values.facts);
  const participantIds = useStore(form.store, (state) => state.values.participantIds);
  const draft = useMemo(() => v.safeParse(schema.entries.facts, facts), [schema, facts]);
  const participants = people.filter(({ id }) => participantIds.includes(id));

  return (
    <Screen
      header={
        <ScreenHeader
          exit="close"
          title={t(storedTrip ? 'trips.form.editTitle' : 'trips.form.newTitle')}
        />
      }
      footer={<Button label={t('trips.form.save')} onPress={form.handleSubmit} />}
    >
      <RowGroup>
        <form.AppField name="destination">
          {(field) => (
            <field.TextField
              label={t('trips.form.destination')}
              placeholder={t('trips.form.destinationPlaceholder')}
              maxLength={MAX_DESTINATION_LENGTH}
              autoCapitalize="words"
            />
          )}
        </form.AppField>
        <TripFactsFields form={form} fields="facts" />
        <form.AppField name="participantIds">{() => <ParticipantsField />}</form.AppField>
      </RowGroup>
      {draft.success &&
        participants.map((person) => (
          <TripPreviewCard
            key={person.id}
            person={person}
            draft={draft.output}
            editedTripId={storedTrip?.id}
          />
        ))}
      <Footnote>{t('trips.form.hint')}</Footnote>
      {storedTrip && (
        <DeleteButton
          label={t('trips.form.delete')}
          confirmationTitle={t('trips.form.deleteTitle')}
          confirmationBody={t(
            storedTrip.participantIds.length > 1
              ? 'trips.form.deleteSharedBody'
              : 'trips.form.deleteBody',
            {
              trip: describeTrip(storedTrip),
            },
          )}
          onDelete={() => formExit.saveAndClose((runtime) => deleteTrip(runtime, storedTrip.id))}
        />
      )}
    </Screen>
  );
}
