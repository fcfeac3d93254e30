import type { RequirementMark } from '../../requirements/requirement';
import type { AppDatabase } from '../database';
import { requirementMarks } from '../schema/requirementMarks';

export function selectRequirementMarkRows(database: AppDatabase): RequirementMark[] {
  return database.select().from(requirementMarks).all();
}

export function upsertRequirementMarkRow(database: AppDatabase, mark: RequirementMark): void {
  database
    .insert(requirementMarks)
    .values(mark)
    .onConflictDoUpdate({ target: [requirementMarks.personId, requirementMarks.kind], set: mark })
    .run();
}
