import { useTranslation } from 'react-i18next';
import { useRunAction } from '../runtime/useRunAction';

/** Returns the function through which every web link of the app opens. */
export function useOpenLink() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  return function openLink(url: string): void {
    void runAction(({ services }) => services.openExternalUrl(url), t('law.openFailed'));
  };
}
