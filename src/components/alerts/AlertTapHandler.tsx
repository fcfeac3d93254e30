import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { AlertTarget } from '../../utils/alerts/alert';
import { refreshToday } from '../../utils/store/runtime';
import { updateViewPreferences } from '../../utils/store/viewPreferences';
import type { Destination, RootStackParamList } from '../navigation/routes';
import { useOpenDestination } from '../navigation/useAppNavigation';
import { useRuntime } from '../runtime/useRuntime';
import { useConfirmDiscard } from '../ui/form/useDiscardGuard';
import { useCancelConfirmation, useShowToast } from '../ui/OverlayProvider';
import { findAlertDestination } from './findAlertDestination';

interface PendingTap {
  /** The route key that the stack starts with once the open screens have closed. */
  tabsKey: string;
  personId: string;
  destination: Destination;
}

interface AlertTapHandlerProps {
  navigation: NavigationContainerRef<RootStackParamList>;
}

/**
 * Opens a tapped alert in two steps. It first resets the stack, which an edited form can refuse, and
 * only then switches person, so that no open screen can save to someone else.
 */
export function AlertTapHandler({ navigation }: AlertTapHandlerProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const cancelConfirmation = useCancelConfirmation();
  const confirmDiscard = useConfirmDiscard();
  const openDestination = useOpenDestination();
  const pendingTapRef = useRef<PendingTap | null>(null);

  function resetStack(personId: string, destination: Destination) {
    const tabsKey = runtime.services.createId();
    pendingTapRef.current = { tabsKey, personId, destination };
    navigation.dispatch(CommonActions.reset({ routes: [{ name: 'Tabs', key: tabsKey }] }));
  }

  const handleTap = useEffectEvent((target: AlertTarget) => {
    cancelConfirmation();
    // The tap can arrive before the event that reports the return to the app.
    refreshToday(runtime);
    const destination = findAlertDestination(runtime.store.getState(), target);
    if (!destination) {
      showToast({ kind: 'error', message: t('alerts.outdated') });
    } else if (target.kind === 'news') {
      openDestination(destination);
    } else if (navigation.getCurrentRoute()?.name === 'Onboarding') {
      // Unlike a form, onboarding does not guard against its own removal.
      confirmDiscard(() => resetStack(target.personId, destination));
    } else {
      resetStack(target.personId, destination);
    }
  });

  const completePendingTap = useEffectEvent(() => {
    const pendingTap = pendingTapRef.current;
    if (!pendingTap || navigation.getRootState()?.routes[0]?.key !== pendingTap.tabsKey) return;
    pendingTapRef.current = null;
    updateViewPreferences(runtime, { selectedPersonId: pendingTap.personId });
    openDestination(pendingTap.destination);
  });

  useEffect(() => navigation.addListener('state', () => completePendingTap()), [navigation]);
  useEffect(
    () => runtime.services.notifier.addAlertResponseListener((target) => handleTap(target)),
    [runtime],
  );

  return null;
}
