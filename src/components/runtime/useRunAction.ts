import { useTranslation } from 'react-i18next';
import { FileError } from '../../utils/files/FileError';
import type { Runtime } from '../../utils/store/runtime';
import { useShowToast } from '../ui/OverlayProvider';
import { useRuntime } from './useRuntime';

export type Action = (runtime: Runtime) => unknown;

/** Returns a function that runs `action`, tells the user if it fails, and resolves to its success. */
export function useRunAction() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();

  return async function runAction(action: Action, errorMessage?: string): Promise<boolean> {
    try {
      await action(runtime);
      return true;
    } catch (error) {
      runtime.services.logError(error);
      const message =
        error instanceof FileError ? t(`documents.errors.${error.reason}`) : errorMessage;
      showToast({ kind: 'error', message: message ?? t('common.saveFailed') });
      return false;
    }
  };
}
