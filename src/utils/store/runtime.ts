import { createStore, type StoreApi } from 'zustand/vanilla';
import { migrateDatabase, type AppDatabase } from '../database/database';
import { selectMissingFileRows } from '../database/queries/missingFiles';
import type { IsoDate } from '../dates/isoDate';
import { getToday } from '../dates/localDate';
import type { MissingFile } from '../documents/missingFile';
import type { NewsStatus } from '../news/newsItem';
import type { Services } from '../services/services';
import { INITIAL_ALERT_STATUS, type AlertStatus } from './alertStatus';
import { loadRecords, type Records } from './records';
import { loadViewPreferences, type ViewPreferences } from './viewPreferences';

export interface AppState extends Records, ViewPreferences {
  alertStatus: AlertStatus;
  /** The state of this session's latest refresh. It is not stored. */
  newsStatus: NewsStatus;
  missingFiles: MissingFile[];
  today: IsoDate;
}

/** The first parameter of every action. An action writes to `database`, and then updates `store`. */
export interface Runtime {
  services: Services;
  database: AppDatabase;
  store: StoreApi<AppState>;
}

/** Rejects if the database cannot be opened, migrated or read. It never deletes anything. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const [database, viewPreferences] = await Promise.all([
    services.openDatabase(),
    loadViewPreferences(services),
  ]);
  await migrateDatabase(database);
  const store = createStore<AppState>(() => ({
    ...loadRecords(database),
    ...viewPreferences,
    alertStatus: INITIAL_ALERT_STATUS,
    newsStatus: 'idle',
    missingFiles: selectMissingFileRows(database),
    today: getToday(services.getNow()),
  }));
  return { services, database, store };
}

export function refreshToday({ services, store }: Runtime): void {
  const today = getToday(services.getNow());
  if (today !== store.getState().today) store.setState({ today });
}
