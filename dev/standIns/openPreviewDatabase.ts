import { drizzle } from 'drizzle-orm/sql-js';
import { clear, get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { DRIZZLE_OPTIONS, type AppDatabase } from '../../src/utils/database/database';
import type { Services } from '../../src/utils/services/services';
import { isReload, previewOptions } from '../previewOptions';
import { applyScenario } from '../scenarios/scenario';
import { getScenario } from '../scenarios/scenarios';

/** Returns a drizzle logger that copies `sqlite` to IndexedDB after each batch of writes. */
function createPersistingLogger(sqlite: Database, storageKey: string) {
  let isSaveQueued = false;

  function saveDatabase() {
    isSaveQueued = false;
    void set(storageKey, sqlite.export());
    // export() reopens the database, which resets its pragmas.
    sqlite.run('PRAGMA foreign_keys = ON');
  }

  return {
    logQuery(query: string) {
      if (isSaveQueued || /^\s*(select|pragma)/i.test(query)) return;
      isSaveQueued = true;
      queueMicrotask(saveDatabase);
    },
  };
}

export async function openPreviewDatabase(services: Services): Promise<AppDatabase> {
  const failure = previewOptions.get('database');
  if (failure === 'unreadable') throw new Error('The preview option database=unreadable is set');

  // A reload keeps the edits that were made to a scenario.
  const scenarioName = isReload ? null : previewOptions.get('scenario');
  const scenario = scenarioName ? getScenario(scenarioName) : null;
  if (scenario) await clear();

  const SQL = await initSqlJs({ locateFile: () => wasmUrl });
  const sqlite = new SQL.Database(await get<Uint8Array>('database'));
  const persistingLogger = createPersistingLogger(sqlite, 'database');
  const database = drizzle(sqlite, {
    ...DRIZZLE_OPTIONS,
    logger: failure !== 'readOnly' && persistingLogger,
  });
  if (scenario) await applyScenario(scenario, { ...services, openDatabase: async () => database });
  if (failure === 'readOnly') sqlite.run('PRAGMA query_only = ON');
  return database;
}
