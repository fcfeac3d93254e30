import AsyncStorage from '@react-native-async-storage/async-storage';
import { drizzle } from 'drizzle-orm/expo-sqlite';
import { randomUUID } from 'expo-crypto';
import { hide } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { BackHandler, Linking } from 'react-native';
import { DRIZZLE_OPTIONS } from '../../database/database';
import type { Services } from '../services';

const DATABASE_NAME = 'passweg.db';

function addBackButtonListener(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

export function createDeviceServices(): Services {
  return {
    openDatabase: async () => drizzle(await openDatabaseAsync(DATABASE_NAME), DRIZZLE_OPTIONS),
    preferences: AsyncStorage,
    getNow: () => new Date(),
    createId: randomUUID,
    openExternalUrl: (url) => Linking.openURL(url),
    addBackButtonListener,
    hideSplashScreen: () => hide(),
    logError: (error) => console.error(error),
  };
}
