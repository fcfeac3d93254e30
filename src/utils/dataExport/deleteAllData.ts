import { syncAlerts } from '../alerts/syncAlerts';
import { deleteAllRows, vacuumDatabase } from '../database/database';
import { INITIAL_ALERT_STATUS } from '../store/alertStatus';
import { deleteAllFilesAndKey } from '../store/fileActions';
import { loadRecords } from '../store/records';
import type { AppState, Runtime } from '../store/runtime';
import { DEFAULT_VIEW_PREFERENCES } from '../store/viewPreferences';
import { publishWidgetSnapshot } from '../widgets/publishWidgetSnapshot';

export type DeletionStep = 'records' | 'freePages' | 'files' | 'preferences' | 'alerts' | 'widgets';

function resetStore({ database, store }: Runtime): void {
  const emptyState: AppState = {
    ...loadRecords(database),
    ...DEFAULT_VIEW_PREFERENCES,
    alertStatus: INITIAL_ALERT_STATUS,
    newsStatus: 'idle',
    missingFiles: [],
    today: store.getState().today,
  };
  store.setState(emptyState, true);
}

async function clearAlerts(runtime: Runtime): Promise<void> {
  await syncAlerts(runtime);
  if (runtime.store.getState().alertStatus.hasSyncFailed) {
    throw new Error('syncAlerts ended with alertStatus.hasSyncFailed set');
  }
}

/**
 * Resolves to the steps that failed, and is safe to run again. If `records` fails, nothing changes.
 * After that, a failed step does not stop the others.
 */
export async function deleteAllData(runtime: Runtime): Promise<DeletionStep[]> {
  const { services, database } = runtime;
  const failedSteps: DeletionStep[] = [];

  async function runStep(step: DeletionStep, action: () => unknown) {
    try {
      await action();
    } catch (error) {
      services.logError(error);
      failedSteps.push(step);
    }
  }

  await runStep('records', () => deleteAllRows(database));
  if (failedSteps.length > 0) return failedSteps;
  await runStep('freePages', () => vacuumDatabase(database));
  await runStep('files', () => deleteAllFilesAndKey(runtime));
  await runStep('preferences', () => services.preferences.clear());
  resetStore(runtime);
  await runStep('alerts', () => clearAlerts(runtime));
  await runStep('widgets', () => publishWidgetSnapshot(runtime));
  return failedSteps;
}
