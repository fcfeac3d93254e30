import { useStore } from '@tanstack/react-form';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { importTrips } from '../../utils/store/tripActions';
import { countImportedTrips, planTripImport } from '../../utils/trips/planTripImport';
import { createTripSchema } from '../../utils/trips/tripSchemas';
import { isRowError, type ParsedTrips } from '../../utils/trips/tripsCsv';
import { useCurrentPerson } from '../people/useCurrentPerson';
import { useAppStore, useRuntime, useToday } from '../runtime/useRuntime';
import { ParticipantsField } from '../trips/ParticipantsField';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { useAppForm } from '../ui/form/useAppForm';
import type { FormExit } from '../ui/form/useFormExit';
import { Column } from '../ui/Layout';
import { useShowToast } from '../ui/OverlayProvider';
import { TextButton } from '../ui/TextButton';
import { ImportEffectCard } from './ImportEffectCard';
import { ImportLayout } from './ImportLayout';
import { ImportList } from './ImportList';
import { ImportSummaryCard } from './ImportSummaryCard';

interface ImportPreviewProps {
  parsed: ParsedTrips;
  formExit: FormExit;
  onRestart: () => void;
}

export function ImportPreview({ parsed, formExit, onRestart }: ImportPreviewProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const today = useToday();
  const currentPerson = useCurrentPerson();
  const people = useAppStore((state) => state.people);
  const { store } = useRuntime();
  // A snapshot, so that the preview does not change while the screen closes after the import.
  const [existingTrips] = useState(() => store.getState().trips);

  function saveTrips({ participantIds }: { participantIds: string[] }) {
    return formExit.saveAndClose(async (runtime) => {
      // The transaction blocks the JavaScript thread, so the busy state must render first.
      await new Promise((resolve) => setTimeout(resolve));
      const finalPlan = planTripImport(parsed.trips, store.getState().trips, participantIds);
      importTrips(runtime, finalPlan);
      const message = t('tripTransfer.import.succeeded', { count: countImportedTrips(finalPlan) });
      showToast({ kind: 'success', message });
    });
  }

  const form = useAppForm({
    schema: v.pick(createTripSchema(today), ['participantIds']),
    initialValues: { participantIds: [currentPerson.id] },
    onSubmit: saveTrips,
  });
  const participantIds = useStore(form.store, (state) => state.values.participantIds);
  const isSaving = useStore(form.store, (state) => state.isSubmitting);
  const plan = useMemo(
    () => planTripImport(parsed.trips, existingTrips, participantIds),
    [parsed, existingTrips, participantIds],
  );
  const count = countImportedTrips(plan);
  const participants = people.filter(({ id }) => participantIds.includes(id));
  const restartAction = { label: t('tripTransfer.import.startAgain'), onPress: onRestart };
  const submitAction = {
    label: t('tripTransfer.import.submit', { count }),
    onPress: form.handleSubmit,
  };

  return (
    <ImportLayout
      isScrollable={false}
      footer={<Button {...(count > 0 ? submitAction : restartAction)} isBusy={isSaving} />}
    >
      <ImportList
        plan={plan}
        errors={parsed.errors.filter(isRowError)}
        header={
          <Column gap="md">
            <ImportSummaryCard plan={plan} errorCount={parsed.errors.length} />
            {people.length > 1 && parsed.trips.length > 0 && (
              <RowGroup>
                <form.AppField name="participantIds">{() => <ParticipantsField />}</form.AppField>
              </RowGroup>
            )}
            {count > 0 &&
              participants.map((person) => (
                <ImportEffectCard key={person.id} person={person} plan={plan} />
              ))}
          </Column>
        }
        footer={
          count > 0 ? (
            <Column gap="sm">
              <Footnote>{t('tripTransfer.preview.countingHint')}</Footnote>
              <TextButton align="center" {...restartAction} />
            </Column>
          ) : null
        }
      />
    </ImportLayout>
  );
}
