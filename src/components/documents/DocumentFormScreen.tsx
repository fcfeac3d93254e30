import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createDocumentSchema, MAX_FILE_NAME_LENGTH } from '../../utils/documents/documentSchema';
import { EXPIRY_NOTICE_DAYS, type EvidenceDocument } from '../../utils/documents/evidenceDocument';
import { deleteDocument, saveDocument } from '../../utils/store/documentActions';
import type { ScreenProps } from '../navigation/routes';
import { PersonFormScreen } from '../people/PersonFormScreen';
import { useEligibility } from '../people/useEligibility';
import { RowGroup } from '../ui/Card';
import { DeleteButton } from '../ui/DeleteButton';
import { Footnote } from '../ui/Footnote';
import { useAppForm } from '../ui/form/useAppForm';
import { useFormExit } from '../ui/form/useFormExit';

function getDocument(documents: EvidenceDocument[], documentId: string): EvidenceDocument {
  const document = documents.find(({ id }) => id === documentId);
  if (!document) throw new Error(`No document has documentId "${documentId}"`);
  return document;
}

export function DocumentFormScreen({ navigation, route }: ScreenProps<'DocumentForm'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'documents.form' });
  const { documentId, isNew } = route.params;
  const { profile, today } = useEligibility();
  const formExit = useFormExit();
  const [document] = useState(() => getDocument(profile.documents, documentId));
  const form = useAppForm({
    schema: createDocumentSchema(today),
    initialValues: { fileName: document.fileName, expiresOn: document.expiresOn },
    onSubmit: (values) =>
      formExit.saveAndClose((runtime) => saveDocument(runtime, { ...document, ...values })),
  });

  function deleteAndClose() {
    return formExit.saveAndClose((runtime) => deleteDocument(runtime, documentId), {
      close: () => navigation.popTo('Requirement', { kind: document.requirementKind }),
    });
  }

  return (
    <PersonFormScreen form={form} formExit={formExit} title={t(isNew ? 'newTitle' : 'editTitle')}>
      <RowGroup>
        <form.AppField name="fileName">
          {(field) => (
            <field.TextField
              label={t('name')}
              placeholder={t('namePlaceholder')}
              maxLength={MAX_FILE_NAME_LENGTH}
            />
          )}
        </form.AppField>
        <form.AppField name="expiresOn">
          {(field) => <field.DateField label={t('expiresOn')} isOptional />}
        </form.AppField>
      </RowGroup>
      <Footnote>{t('expiryHint', { days: EXPIRY_NOTICE_DAYS })}</Footnote>
      <DeleteButton
        label={t('delete')}
        confirmationTitle={t('deleteTitle')}
        confirmationBody={t('deleteBody', { name: document.fileName })}
        onDelete={deleteAndClose}
      />
    </PersonFormScreen>
  );
}
