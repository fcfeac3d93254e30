import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { syncAlerts } from '../../utils/alerts/syncAlerts';
import { requestAlertPermission } from '../../utils/store/alertActions';
import type { AlertProblem } from '../../utils/store/alertStatus';
import type { Runtime } from '../../utils/store/runtime';
import { useRunAction } from '../runtime/useRunAction';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useShowToast } from '../ui/OverlayProvider';

export function AlertProblemNotice({ problem }: { problem: AlertProblem }) {
  const { t } = useTranslation('translation', { keyPrefix: 'alerts' });
  const runAction = useRunAction();
  const showToast = useShowToast();

  async function retrySync(runtime: Runtime) {
    await syncAlerts(runtime);
    const { hasSyncFailed } = runtime.store.getState().alertStatus;
    if (hasSyncFailed) showToast({ kind: 'error', message: t('retryFailed') });
  }

  function resolveProblem() {
    switch (problem) {
      case 'denied':
        return runAction(({ services }) => services.openSettings(), t('openSettingsFailed'));
      case 'undetermined':
        return runAction(requestAlertPermission, t('enableFailed'));
      case 'failed':
        return runAction(retrySync);
    }
  }

  return (
    <Notice
      tone={problem === 'failed' ? 'accent' : 'warning'}
      icon={TriangleAlert}
      title={t(`problems.${problem}.title`)}
      body={t(`problems.${problem}.body`)}
    >
      <Button
        isCompact
        variant="surface"
        label={t(`problems.${problem}.action`)}
        onPress={resolveProblem}
      />
    </Notice>
  );
}
