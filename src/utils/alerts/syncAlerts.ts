import type { Services } from '../services/services';
import { updateAlertStatus } from '../store/alertStatus';
import type { Runtime } from '../store/runtime';
import { getAlertFingerprint, type TimedAlert } from './alert';
import { isAlertEnabled } from './alertSetting';
import { buildAlertSchedule } from './buildAlertSchedule';

// iOS rejects a trigger that has passed by the time that it is registered.
const MIN_LEAD_MS = 1_000;

const lastRuns = new WeakMap<Runtime, Promise<void>>();

/** Unlike `Promise.all`, waits for every operation before it rejects with the first error. */
async function settleOperations(operations: Promise<void>[]): Promise<void> {
  const results = await Promise.allSettled(operations);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** An unchanged alert that is past due stays pending, since Android may deliver it late. */
async function applySchedule({ notifier, getNow }: Services, alerts: TimedAlert[]): Promise<void> {
  const pendingAlerts = await notifier.getScheduledAlerts();
  const fingerprintsById = new Map(pendingAlerts.map(({ id, fingerprint }) => [id, fingerprint]));
  const earliestTrigger = new Date(getNow().getTime() + MIN_LEAD_MS);
  const isUnchanged = (alert: TimedAlert) =>
    fingerprintsById.get(alert.id) === getAlertFingerprint(alert);

  const expectedAlerts = alerts.filter(
    (alert) => alert.triggerAt > earliestTrigger || isUnchanged(alert),
  );
  const expectedIds = new Set(expectedAlerts.map(({ id }) => id));
  const staleAlerts = pendingAlerts.filter(({ id }) => !expectedIds.has(id));
  const changedAlerts = expectedAlerts.filter((alert) => !isUnchanged(alert));

  // Cancelling comes first, so that the pending count never passes the limit of iOS.
  await settleOperations(staleAlerts.map(({ id }) => notifier.cancelAlert(id)));
  await settleOperations(changedAlerts.map((alert) => notifier.scheduleAlert(alert)));
}

async function applyState(runtime: Runtime): Promise<void> {
  const { services, store } = runtime;
  const permission = await services.notifier.getPermissionStatus();
  updateAlertStatus(runtime, { permission });

  const state = store.getState();
  const hasPerson = state.people.length > 0;
  const canAlert = hasPerson && permission === 'granted';
  const operations = [
    applySchedule(services, canAlert ? buildAlertSchedule(state) : []),
    services.setNewsTaskRegistered(canAlert && isAlertEnabled(state.alertSettings, 'news')),
  ];
  if (!hasPerson) operations.push(services.notifier.dismissDeliveredAlerts());
  await settleOperations(operations);
}

async function runSync(runtime: Runtime): Promise<void> {
  try {
    await applyState(runtime);
    updateAlertStatus(runtime, { hasSyncFailed: false });
  } catch (error) {
    runtime.services.logError(error);
    updateAlertStatus(runtime, { hasSyncFailed: true });
  }
}

/**
 * Makes the phone's alerts and the news task match the store. A run starts after the previous one
 * has ended. Never rejects: a failure becomes `alertStatus.hasSyncFailed`.
 */
export function syncAlerts(runtime: Runtime): Promise<void> {
  const previousRun = lastRuns.get(runtime) ?? Promise.resolve();
  const run = previousRun.then(() => runSync(runtime));
  lastRuns.set(runtime, run);
  return run;
}
