import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { hide } from 'expo-splash-screen';
import { BackHandler, Linking, Share } from 'react-native';
import type { Services } from '../services';
import { createDatabaseOpener } from './createDatabaseOpener';
import { createDeviceAlertServices } from './createDeviceAlertServices';
import { createDeviceFileServices } from './createDeviceFileServices';
import { createDeviceNewsServices } from './createDeviceNewsServices';
import { createDevicePrintServices } from './createDevicePrintServices';
import { createDeviceWidgetServices } from './createDeviceWidgetServices';
import { isCameraExposedToWebView } from './isCameraExposedToWebView';

const HAPTIC_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

function addBackButtonListener(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

export function createDeviceServices(): Services {
  return {
    ...createDeviceNewsServices(),
    ...createDeviceFileServices(),
    ...createDeviceWidgetServices(),
    ...createDeviceAlertServices(),
    ...createDevicePrintServices(),
    openDatabase: createDatabaseOpener(),
    preferences: AsyncStorage,
    getNow: () => new Date(),
    createId: randomUUID,
    openExternalUrl: (url) => Linking.openURL(url),
    isCameraExposedToWebView,
    shareText: async (message) => void (await Share.share({ message })),
    playHapticFeedback: (kind) => notificationAsync(HAPTIC_TYPES[kind]),
    addBackButtonListener,
    hideSplashScreen: () => hide(),
    logError: (error) => console.error(error),
  };
}
