import ExternalLink from 'lucide-react-native/icons/external-link';
import LockOpen from 'lucide-react-native/icons/lock-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getHttpsHost } from '../../utils/browser/webAddress';
import type { ScreenProps } from '../navigation/routes';
import { useRunAction } from '../runtime/useRunAction';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { WebPage } from './WebPage';

function Browser({ initialUrl, onClose }: { initialUrl: string; onClose: () => void }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [url, setUrl] = useState(initialUrl);
  const [hasFailed, setHasFailed] = useState(false);
  const host = getHttpsHost(url);
  const openOutsideAction = {
    icon: ExternalLink,
    label: t('browser.openOutside'),
    onPress: () =>
      void runAction(({ services }) => services.openExternalUrl(url), t('law.openFailed')),
  };

  if (host === null) {
    return (
      <Screen header={<ScreenHeader exit="close" title={t('browser.title')} />}>
        <EmptyState
          icon={LockOpen}
          title={t('browser.insecure.title')}
          body={t('browser.insecure.body')}
          action={{ label: t('common.back'), onPress: onClose }}
        />
      </Screen>
    );
  }
  if (hasFailed) {
    return (
      <Screen
        header={<ScreenHeader exit="close" title={host} />}
        footer={<Button variant="secondary" {...openOutsideAction} />}
      >
        <EmptyState
          icon={WifiOff}
          title={t('browser.failed.title')}
          body={t('browser.failed.body')}
          action={{ label: t('common.tryAgain'), onPress: () => setHasFailed(false) }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          exit="close"
          title={host}
          trailing={<IconButton size={20} {...openOutsideAction} />}
        />
      }
    >
      <WebPage initialUrl={url} onUrlChange={setUrl} onError={() => setHasFailed(true)} />
    </Screen>
  );
}

export function BrowserScreen({ navigation, route }: ScreenProps<'Browser'>) {
  const { url } = route.params;
  // The key resets the state when navigation passes another `url` to the open screen.
  return <Browser key={url} initialUrl={url} onClose={navigation.goBack} />;
}
