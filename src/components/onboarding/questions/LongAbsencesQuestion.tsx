import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { createTripFactsSchema, toTripFactsValues } from '../../../utils/trips/tripSchemas';
import { useToday } from '../../runtime/useRuntime';
import { TripFactsFields } from '../../trips/TripFactsFields';
import { RowGroup } from '../../ui/Card';
import { ChoiceCard } from '../../ui/ChoiceCard';
import { useAppForm } from '../../ui/form/useAppForm';
import { Column } from '../../ui/Layout';
import { QuestionLayout, type DraftQuestionProps } from '../QuestionLayout';
import { ListActions } from './ListActions';

export function LongAbsencesQuestion({ draft, onAnswer }: DraftQuestionProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: v.object({ longAbsences: v.array(createTripFactsSchema(useToday())) }),
    initialValues: { longAbsences: draft.longAbsences.map(toTripFactsValues) },
    onSubmit: onAnswer,
  });
  const absences = useStore(form.store, (state) => state.values.longAbsences);
  const hasAbsences = absences.length > 0;
  const title = t('onboarding.longAbsences.title');

  function addAbsence() {
    form.pushFieldValue('longAbsences', {
      startDate: null,
      endDate: null,
      isStillAway: false,
      kind: null,
    });
  }

  return (
    <QuestionLayout form={form} title={title} body={t('onboarding.longAbsences.body')}>
      <Column gap="md" role="radiogroup" aria-label={title}>
        <ChoiceCard
          option={{ label: t('onboarding.longAbsences.no') }}
          isSelected={!hasAbsences}
          onPress={() => form.clearFieldValues('longAbsences')}
        />
        <ChoiceCard
          option={{ label: t('onboarding.longAbsences.yes') }}
          isSelected={hasAbsences}
          onPress={() => !hasAbsences && addAbsence()}
        />
      </Column>
      {absences.map((_, index) => (
        <RowGroup key={index}>
          <TripFactsFields form={form} fields={`longAbsences[${index}]`} />
        </RowGroup>
      ))}
      {hasAbsences && (
        <ListActions
          itemCount={absences.length}
          onAdd={addAbsence}
          onRemove={(index) => form.removeFieldValue('longAbsences', index)}
        />
      )}
    </QuestionLayout>
  );
}
