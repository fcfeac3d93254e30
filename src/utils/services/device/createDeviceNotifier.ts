import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';
import {
  alertTargetSchema,
  getAlertFingerprint,
  type Alert,
  type AlertTarget,
  type TimedAlert,
} from '../../alerts/alert';
import { ALERT_TYPES, type AlertType } from '../../alerts/alertSetting';
import { t } from '../../i18n/i18n';
import type { AlertPermission, Notifier, ScheduledAlert } from '../alertServices';

const HAS_REQUESTED_KEY = 'hasRequestedAlertPermission';

async function createChannel(type: AlertType): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(type, {
    name: t(`alerts.types.${type}.title`),
    importance: type === 'upcoming' || type === 'letters' ? HIGH : DEFAULT,
  });
}

async function scheduleAlert(alert: TimedAlert): Promise<void> {
  const { id, type, title, body, target, triggerAt } = alert;
  const data = { target, fingerprint: getAlertFingerprint(alert) };
  await createChannel(type);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: type,
    },
  });
}

async function presentAlert({ id, type, title, body, target }: Alert): Promise<void> {
  await createChannel(type);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { target }, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: type } : null,
  });
}

async function getScheduledAlerts(): Promise<ScheduledAlert[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => {
    const fingerprint = content.data?.fingerprint;
    return { id: identifier, fingerprint: typeof fingerprint === 'string' ? fingerprint : null };
  });
}

async function getPermissionStatus(): Promise<AlertPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'denied' || !canAskAgain) return status;
  // From Android 13 on, the status is `denied` before the first request too.
  return (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) ? 'denied' : 'undetermined';
}

async function requestPermission(): Promise<AlertPermission> {
  // Android shows its dialog only once a channel exists.
  await Promise.all(ALERT_TYPES.map(createChannel));
  await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status;
}

function addAlertResponseListener(listener: (target: AlertTarget) => void): () => void {
  let lastDeliveryKey: string | null = null;

  function handleResponse({ notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    // The tap that starts the app can arrive both as the last response and as an event.
    const deliveryKey = `${notification.request.identifier}:${notification.date}`;
    if (deliveryKey === lastDeliveryKey) return;
    lastDeliveryKey = deliveryKey;
    const result = v.safeParse(alertTargetSchema, notification.request.content.data?.target);
    if (result.success) listener(result.output);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createDeviceNotifier(): Notifier {
  // Without a handler, an alert that is due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    scheduleAlert,
    presentAlert,
    cancelAlert: Notifications.cancelScheduledNotificationAsync,
    getScheduledAlerts,
    dismissDeliveredAlerts: Notifications.dismissAllNotificationsAsync,
    getPermissionStatus,
    requestPermission,
    addAlertResponseListener,
  };
}
