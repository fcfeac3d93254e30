import type { AppDatabase } from '../database/database';
import type { AlertServices } from './alertServices';
import type { FileServices } from './fileServices';
import type { NewsServices } from './newsServices';
import type { PrintServices } from './printServices';
import type { WidgetServices } from './widgetServices';

/** View preferences. Records belong in the database, which is backed up. */
interface Preferences {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** Everything that touches the device. Each entry point passes its own implementation to `<App>`. */
export interface Services
  extends PrintServices, AlertServices, WidgetServices, FileServices, NewsServices {
  openDatabase: () => Promise<AppDatabase>;
  preferences: Preferences;
  getNow: () => Date;
  createId: () => string;
  openExternalUrl: (url: string) => Promise<void>;
  /** If true, links open in the phone's browser, which asks before a page gets the camera. */
  isCameraExposedToWebView: () => Promise<boolean>;
  shareText: (message: string) => Promise<void>;
  playHapticFeedback: (kind: 'success' | 'error') => Promise<void>;
  /** Takes over Android's back button, and returns the function that releases it. */
  addBackButtonListener: (listener: () => void) => () => void;
  hideSplashScreen: () => void;
  /** Writes to the local log only. */
  logError: (error: unknown) => void;
}
