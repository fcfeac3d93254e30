import type { AppDatabase } from '../database';
import { dismissedSteps } from '../schema/people';

type DismissedStep = typeof dismissedSteps.$inferSelect;

export function selectDismissedStepRows(database: AppDatabase): DismissedStep[] {
  return database.select().from(dismissedSteps).all();
}

export function insertDismissedStepRow(database: AppDatabase, step: DismissedStep): void {
  database.insert(dismissedSteps).values(step).onConflictDoNothing().run();
}
