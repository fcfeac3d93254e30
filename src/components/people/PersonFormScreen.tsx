import type { AnyFormApi } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { useDiscardGuard } from '../ui/form/useDiscardGuard';
import { type FormExit } from '../ui/form/useFormExit';
import { Screen } from '../ui/Screen';
import { PersonScreenHeader } from './PersonScreenHeader';

interface PersonFormScreenProps {
  form: Pick<AnyFormApi, 'store' | 'handleSubmit'>;
  formExit: FormExit;
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  children: ReactNode;
}

/** The frame of a form about the current person. Leaving it with unsaved changes asks first. */
export function PersonFormScreen({
  form,
  formExit,
  title,
  submitLabel,
  children,
}: PersonFormScreenProps) {
  const { t } = useTranslation();
  useDiscardGuard(form, formExit);
  return (
    <Screen
      header={<PersonScreenHeader exit="close" title={title} />}
      footer={<Button label={submitLabel ?? t('common.save')} onPress={form.handleSubmit} />}
    >
      {children}
    </Screen>
  );
}
