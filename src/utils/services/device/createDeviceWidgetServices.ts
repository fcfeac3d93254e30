import { ExtensionStorage } from '@bacons/apple-targets';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import { APP_GROUP_ID, SNAPSHOT_STORAGE_KEY } from '../../widgets/widgetIdentifiers';
import type { WidgetSnapshot } from '../../widgets/widgetSnapshot';
import type { WidgetServices } from '../widgetServices';

function parseSnapshot(json: string | null): WidgetSnapshot | null {
  return json ? (JSON.parse(json) as WidgetSnapshot) : null;
}

async function yieldToUserInput(): Promise<void> {
  // Timers can be suspended in the background, which would leave the snapshot unsaved.
  if (AppState.currentState === 'active') await new Promise((resolve) => setTimeout(resolve, 0));
}

function createIosWidgetServices(): WidgetServices {
  const storage = new ExtensionStorage(APP_GROUP_ID);
  return {
    widgetPlatform: 'ios',
    yieldToUserInput,
    async saveWidgetSnapshot(snapshot) {
      if (snapshot) storage.set(SNAPSHOT_STORAGE_KEY, JSON.stringify(snapshot));
      else storage.remove(SNAPSHOT_STORAGE_KEY);
      ExtensionStorage.reloadWidget();
    },
    loadWidgetSnapshot: async () => parseSnapshot(storage.get(SNAPSHOT_STORAGE_KEY)),
    setWidgetRedrawHandler() {},
  };
}

function createAndroidWidgetServices(): WidgetServices {
  let redrawWidgets: (() => Promise<void>) | undefined;
  return {
    widgetPlatform: 'android',
    yieldToUserInput,
    async saveWidgetSnapshot(snapshot) {
      if (snapshot) await AsyncStorage.setItem(SNAPSHOT_STORAGE_KEY, JSON.stringify(snapshot));
      else await AsyncStorage.removeItem(SNAPSHOT_STORAGE_KEY);
      await redrawWidgets?.();
    },
    loadWidgetSnapshot: async () => parseSnapshot(await AsyncStorage.getItem(SNAPSHOT_STORAGE_KEY)),
    setWidgetRedrawHandler(handler) {
      redrawWidgets = handler;
    },
  };
}

export function createDeviceWidgetServices(): WidgetServices {
  return Platform.OS === 'ios' ? createIosWidgetServices() : createAndroidWidgetServices();
}
