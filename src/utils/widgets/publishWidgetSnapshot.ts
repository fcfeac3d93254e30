import type { Runtime } from '../store/runtime';
import { selectCurrentPerson, selectEligibility } from '../store/selectors';
import { buildWidgetSnapshot, describeCounts, listSnapshotDates } from './buildWidgetSnapshot';

/** Fills the cache of `describeCounts` one date at a time, so that touches are handled in between. */
async function precomputeCounts({ services, store }: Runtime): Promise<void> {
  for (const date of listSnapshotDates(store.getState().today)) {
    const state = store.getState();
    const person = selectCurrentPerson(state);
    if (!person) return;
    describeCounts(selectEligibility(state, person), date);
    await services.yieldToUserInput();
  }
}

/** Clears the widget data if there is no person. Rejects if the snapshot cannot be saved. */
export async function publishWidgetSnapshot(runtime: Runtime): Promise<void> {
  await precomputeCounts(runtime);
  // The state is read after the last yield, so overlapping calls cannot save an outdated snapshot.
  await runtime.services.saveWidgetSnapshot(buildWidgetSnapshot(runtime.store.getState()));
}
