import { useTranslation } from 'react-i18next';
import { isHttpsUrl } from '../../utils/browser/webAddress';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useRunAction } from '../runtime/useRunAction';

/** Returns the function through which every web link of the app opens. */
export function useOpenLink() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  return function openLink(url: string): void {
    void runAction(async ({ services }) => {
      // The Browser screen is also where a link without https is refused.
      if (isHttpsUrl(url) && (await services.isCameraExposedToWebView()))
        await services.openExternalUrl(url);
      else navigation.navigate('Browser', { url });
    }, t('law.openFailed'));
  };
}
