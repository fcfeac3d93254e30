import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore, type AnyFormApi } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction, type Action } from '../../runtime/useRunAction';
import { useRequestConfirmation } from '../OverlayProvider';

interface SaveOptions {
  errorMessage?: string;
  /** Defaults to going back. */
  close?: () => void;
}

export interface FormExit {
  /** Runs `action` once, however often it is called, and closes the screen if it succeeds. */
  saveAndClose: (action: Action, options?: SaveOptions) => Promise<void>;
  isSaved: () => boolean;
}

export function useFormExit(): FormExit {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const statusRef = useRef<'editing' | 'saving' | 'saved'>('editing');

  async function saveAndClose(
    action: Action,
    { errorMessage, close = navigation.goBack }: SaveOptions = {},
  ) {
    if (statusRef.current !== 'editing') return;
    statusRef.current = 'saving';
    const hasSucceeded = await runAction(action, errorMessage);
    statusRef.current = hasSucceeded ? 'saved' : 'editing';
    if (hasSucceeded && navigation.isFocused()) close();
  }

  return { saveAndClose, isSaved: () => statusRef.current === 'saved' };
}

export function useConfirmDiscard() {
  const { t } = useTranslation();
  const requestConfirmation = useRequestConfirmation();
  return function confirmDiscard(onConfirm: () => void) {
    requestConfirmation({
      title: t('common.discard.title'),
      body: t('common.discard.body'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      onConfirm,
    });
  };
}

/** Asks before the user leaves an edited form in any way. Inactive without `formExit`. */
export function useDiscardGuard(
  form: Pick<AnyFormApi, 'store'>,
  formExit: FormExit | undefined,
): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);

  usePreventRemove(isEdited && formExit !== undefined, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (formExit?.isSaved()) leaveScreen();
    else confirmDiscard(leaveScreen);
  });
}
