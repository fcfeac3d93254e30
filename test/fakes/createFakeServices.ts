import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import { DRIZZLE_OPTIONS } from '../../src/utils/database/database';
import { toLocalNoon } from '../../src/utils/dates/localDate';
import { TODAY } from '../builders';
import { createFakeAlertServices } from './createFakeAlertServices';
import { createFakeFileServices } from './createFakeFileServices';
import { createFakeNewsServices } from './createFakeNewsServices';
import { createFakePrintServices } from './createFakePrintServices';
import { createFakeWidgetServices } from './createFakeWidgetServices';

function createFakePreferences() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    clear: async () => items.clear(),
  };
}

/** Implements `Services` over real SQLite, plus the controls that only tests use. */
export async function createFakeServices({ today = TODAY, databaseBytes = undefined } = {}) {
  const SQL = await initSqlJs();
  const sqlite = new SQL.Database(databaseBytes);
  const backButtonListeners = new Set();
  let timestamp = toLocalNoon(today).getTime();
  let idCount = 0;

  return {
    ...createFakeNewsServices(),
    ...createFakeFileServices(),
    ...createFakeWidgetServices(),
    ...createFakeAlertServices(),
    ...createFakePrintServices(),
    openDatabase: jest.fn(async () => drizzle(sqlite, DRIZZLE_OPTIONS)),
    preferences: createFakePreferences(),
    getNow: () => new Date((timestamp += 1)),
    createId: () => `id-${(idCount += 1)}`,
    openExternalUrl: jest.fn(async () => {}),
    isCameraExposedToWebView: jest.fn(async () => false),
    shareText: jest.fn(async () => {}),
    playHapticFeedback: jest.fn(async () => {}),
    addBackButtonListener(listener) {
      backButtonListeners.add(listener);
      return () => backButtonListeners.delete(listener);
    },
    hideSplashScreen: jest.fn(),
    logError: jest.fn(),

    sqlite,
    setNow: (now) => (timestamp = now.getTime()),
    setDatabaseReadOnly: (isReadOnly) => sqlite.run(`PRAGMA query_only = ${isReadOnly}`),
    pressBackButton: () => [...backButtonListeners].at(-1)(),
  };
}
