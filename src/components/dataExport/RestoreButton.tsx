import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRestoreLosses } from '../../utils/dataExport/describeLosses';
import type { DataExport } from '../../utils/dataExport/exportSchema';
import { restoreExport } from '../../utils/dataExport/restoreExport';
import { useOpenDestination } from '../navigation/useAppNavigation';
import { useRunAction } from '../runtime/useRunAction';
import { useAppStore, useRuntime } from '../runtime/useRuntime';
import { Button } from '../ui/Button';
import { useRequestConfirmation, useShowToast } from '../ui/OverlayProvider';

/** Asks for confirmation first if the phone has records to lose. */
export function RestoreButton({ dataExport }: { dataExport: DataExport }) {
  const { t } = useTranslation('translation', { keyPrefix: 'dataExport.restore' });
  const { store } = useRuntime();
  const runAction = useRunAction();
  const openDestination = useOpenDestination();
  const requestConfirmation = useRequestConfirmation();
  const showToast = useShowToast();
  const hasPerson = useAppStore((state) => state.people.length > 0);
  const [isRestoring, setIsRestoring] = useState(false);

  async function runRestore() {
    setIsRestoring(true);
    // The transaction blocks the JavaScript thread, so the busy state must render first.
    await new Promise((resolve) => setTimeout(resolve));
    const hasSucceeded = await runAction(
      (runtime) => restoreExport(runtime, dataExport),
      t('failed'),
    );
    setIsRestoring(false);
    if (!hasSucceeded) return;
    showToast({ kind: 'success', message: t('succeeded') });
    // From Welcome, the navigator opens the tabs by itself.
    if (hasPerson) openDestination({ name: 'Tabs', params: { screen: 'Dashboard' } });
  }

  function confirmRestore() {
    requestConfirmation({
      title: t('confirmTitle'),
      body: describeRestoreLosses(store.getState(), dataExport),
      confirmLabel: t('confirm'),
      onConfirm: runRestore,
    });
  }

  return (
    <Button
      label={t('submit')}
      isBusy={isRestoring}
      onPress={hasPerson ? confirmRestore : runRestore}
    />
  );
}
