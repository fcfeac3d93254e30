import { useStore } from '@tanstack/react-form';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { passportFormSchema } from '../../utils/passport/passportDetails';
import { MAX_NAME_LENGTH } from '../../utils/people/answerSchemas';
import type { FileContent } from '../../utils/services/fileServices';
import { replacePassportPhoto, savePassportDetails } from '../../utils/store/passportActions';
import { spacing } from '../../utils/theme/metrics';
import { SourceButtons } from '../documents/SourceButtons';
import { useAttachmentPicker } from '../documents/useAttachmentPicker';
import { PersonFormScreen } from '../people/PersonFormScreen';
import { RowGroup } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { useAppForm } from '../ui/form/useAppForm';
import { useFormExit } from '../ui/form/useFormExit';
import { Column } from '../ui/Layout';
import { TextButton } from '../ui/TextButton';
import { Portrait } from './Portrait';
import { usePassportDetails } from './usePassportDetails';

export function PassportFormScreen() {
  const { t } = useTranslation();
  const details = usePassportDetails();
  const formExit = useFormExit();
  // Outside the form's values, which are compared deeply on every change.
  const [newPhoto, setNewPhoto] = useState<FileContent | null>(null);
  const form = useAppForm({
    schema: passportFormSchema,
    initialValues: { name: details.name, isPhotoChanged: false },
    onSubmit: ({ name, isPhotoChanged }) =>
      formExit.saveAndClose((runtime) =>
        isPhotoChanged
          ? replacePassportPhoto(runtime, { ...details, name }, newPhoto)
          : savePassportDetails(runtime, { ...details, name }),
      ),
  });
  const isPhotoChanged = useStore(form.store, (state) => state.values.isPhotoChanged);
  const photo = isPhotoChanged
    ? { source: newPhoto?.bytes, mimeType: newPhoto?.mimeType }
    : { source: details.photoId, mimeType: details.photoMimeType };

  function changePhoto(content: FileContent | null) {
    setNewPhoto(content);
    form.setFieldValue('isPhotoChanged', true);
  }
  const picker = useAttachmentPicker(changePhoto);

  return (
    <PersonFormScreen form={form} formExit={formExit} title={t('passport.form.title')}>
      <Column style={styles.portrait}>
        <Portrait {...photo} size={144} />
        {Boolean(photo.source) && (
          <TextButton label={t('passport.form.removePhoto')} onPress={() => changePhoto(null)} />
        )}
      </Column>
      <SourceButtons sources={['camera', 'photos']} picker={picker} />
      <RowGroup>
        <form.AppField name="name">
          {(field) => (
            <field.TextField
              label={t('passport.form.name')}
              placeholder={t('common.optional')}
              maxLength={MAX_NAME_LENGTH}
              autoCapitalize="words"
              autoComplete="name"
            />
          )}
        </form.AppField>
      </RowGroup>
      <Footnote icon={Lock}>{t('passport.form.note')}</Footnote>
    </PersonFormScreen>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', paddingVertical: spacing.sm },
});
