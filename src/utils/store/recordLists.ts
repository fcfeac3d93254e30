export function upsertById<T extends { id: string }>(records: readonly T[], record: T): T[] {
  if (!records.some(({ id }) => id === record.id)) return [...records, record];
  return records.map((existing) => (existing.id === record.id ? record : existing));
}

export function removeById<T extends { id: string }>(records: readonly T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}

export function filterByPerson<T extends { personId: string }>(
  records: readonly T[],
  personId: string,
): T[] {
  return records.filter((record) => record.personId === personId);
}
