import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore, type AnyFormApi } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { useRequestConfirmation } from '../OverlayProvider';
import type { FormExit } from './useFormExit';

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
