import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickAttachment, type AttachmentSource } from '../../utils/documents/pickAttachment';
import { FileError } from '../../utils/files/FileError';
import type { FileContent } from '../../utils/services/fileServices';
import type { Runtime } from '../../utils/store/runtime';
import { useRunAction } from '../runtime/useRunAction';
import { useRequestConfirmation } from '../ui/OverlayProvider';

export interface AttachmentPicker {
  /** Set from the opening of a picker until `onPick` has finished. */
  busySource: AttachmentSource | null;
  openPicker: (source: AttachmentSource) => Promise<void>;
}

/** Runs one picker at a time, and tells the user about any failure, including one of `onPick`. */
export function useAttachmentPicker(
  onPick: (content: FileContent, runtime: Runtime) => unknown,
): AttachmentPicker {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const requestConfirmation = useRequestConfirmation();
  const [busySource, setBusySource] = useState<AttachmentSource | null>(null);

  function offerSettings() {
    requestConfirmation({
      title: t('documents.cameraDenied.title'),
      body: t('documents.errors.cameraDenied'),
      confirmLabel: t('documents.cameraDenied.confirm'),
      confirmVariant: 'primary',
      onConfirm: () =>
        runAction(({ services }) => services.openSettings(), t('alerts.openSettingsFailed')),
    });
  }

  async function openPicker(source: AttachmentSource) {
    if (busySource) return;
    setBusySource(source);
    await runAction(async (runtime) => {
      try {
        const content = await pickAttachment(runtime.services, source);
        if (content) await onPick(content, runtime);
      } catch (error) {
        if (error instanceof FileError && error.reason === 'cameraDenied') offerSettings();
        else throw error;
      }
    });
    setBusySource(null);
  }

  return { busySource, openPicker };
}
