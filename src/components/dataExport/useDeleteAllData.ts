import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAllData } from '../../utils/dataExport/deleteAllData';
import { describeDeletionLosses, describeFailedSteps } from '../../utils/dataExport/describeLosses';
import { useRuntime } from '../runtime/useRuntime';
import { useRequestConfirmation, useShowToast } from '../ui/OverlayProvider';

/** The outcome and the retry are overlays, since Welcome has replaced the calling screen by then. */
export function useDeleteAllData() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useRequestConfirmation();
  const showToast = useShowToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function runDeletion() {
    setIsDeleting(true);
    const failedSteps = await deleteAllData(runtime);
    setIsDeleting(false);
    if (failedSteps.length === 0) {
      showToast({ kind: 'success', message: t('dataExport.deleteAll.succeeded') });
      return;
    }
    requestConfirmation({
      title: t('dataExport.deleteAll.failure.title'),
      body: describeFailedSteps(failedSteps),
      confirmLabel: t('common.tryAgain'),
      cancelLabel: t('dataExport.deleteAll.failure.dismiss'),
      onConfirm: runDeletion,
    });
  }

  function confirmDeletion() {
    requestConfirmation({
      title: t('dataExport.deleteAll.confirmTitle'),
      body: describeDeletionLosses(runtime.store.getState()),
      confirmLabel: t('dataExport.deleteAll.confirm'),
      onConfirm: runDeletion,
    });
  }

  return { isDeleting, confirmDeletion };
}
