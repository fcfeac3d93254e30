import AsyncStorage from '@react-native-async-storage/async-storage';
import { drizzle } from 'drizzle-orm/expo-sqlite';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { hide } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { BackHandler, Linking, Share } from 'react-native';
import { DRIZZLE_OPTIONS } from '../../database/database';
import type { Services } from '../services';
import { createDeviceAlertServices } from './createDeviceAlertServices';
import { createDeviceFileServices } from './createDeviceFileServices';
import { createDeviceNewsServices } from './createDeviceNewsServices';
import { createDevicePrintServices } from './createDevicePrintServices';
import { createDeviceWidgetServices } from './createDeviceWidgetServices';

const DATABASE_NAME = 'passweg.db';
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
    openDatabase: async () => drizzle(await openDatabaseAsync(DATABASE_NAME), DRIZZLE_OPTIONS),
    preferences: AsyncStorage,
    getNow: () => new Date(),
    createId: randomUUID,
    openExternalUrl: (url) => Linking.openURL(url),
    shareText: async (message) => void (await Share.share({ message })),
    playHapticFeedback: (kind) => notificationAsync(HAPTIC_TYPES[kind]),
    addBackButtonListener,
    hideSplashScreen: () => hide(),
    logError: (error) => console.error(error),
  };
}
