import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { getRequirement } from '../../utils/requirements/listRequirements';
import { updateRequirementMark } from '../../utils/store/requirementActions';
import type { ScreenProps } from '../navigation/routes';
import { PersonFormScreen } from '../people/PersonFormScreen';
import { useEligibility } from '../people/useEligibility';
import { RowGroup } from '../ui/Card';
import { useAppForm } from '../ui/form/useAppForm';
import { useFormExit } from '../ui/form/useFormExit';

const MAX_NOTE_LENGTH = 2000;
const noteSchema = v.object({ note: v.pipe(v.string(), v.trim()) });

export function RequirementNoteScreen({ route }: ScreenProps<'RequirementNote'>) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const eligibility = useEligibility();
  const personId = eligibility.profile.person.id;
  const formExit = useFormExit();
  const form = useAppForm({
    schema: noteSchema,
    initialValues: { note: getRequirement(kind, eligibility).note },
    onSubmit: (changes) =>
      formExit.saveAndClose((runtime) => updateRequirementMark(runtime, personId, kind, changes)),
  });

  return (
    <PersonFormScreen form={form} formExit={formExit} title={t(`requirements.${kind}.name`)}>
      <RowGroup>
        <form.AppField name="note">
          {(field) => (
            <field.TextAreaField
              label={t('eligibility.detail.note')}
              placeholder={t('eligibility.detail.notePlaceholder')}
              maxLength={MAX_NOTE_LENGTH}
              autoFocus
            />
          )}
        </form.AppField>
      </RowGroup>
    </PersonFormScreen>
  );
}
