import { upsertRequirementMarkRow } from '../database/queries/requirementMarks';
import type { RequirementKind, RequirementMark } from '../requirements/requirement';
import type { Runtime } from './runtime';

export function updateRequirementMark(
  { database, store }: Runtime,
  personId: string,
  kind: RequirementKind,
  changes: Partial<Pick<RequirementMark, 'status' | 'note'>>,
): void {
  const marks = store.getState().requirementMarks;
  const storedMark = marks.find((mark) => mark.personId === personId && mark.kind === kind);
  const updatedMark: RequirementMark = {
    personId,
    kind,
    status: 'unknown',
    note: '',
    ...storedMark,
    ...changes,
  };
  upsertRequirementMarkRow(database, updatedMark);
  store.setState({
    requirementMarks: [...marks.filter((mark) => mark !== storedMark), updatedMark],
  });
}
