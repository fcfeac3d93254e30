import { deletePermitRow, upsertPermitRow } from '../database/queries/permits';
import type { Permit, PermitInput } from '../permits/permit';
import { removeById, upsertById } from './recordLists';
import type { Runtime } from './runtime';

export function createPermit({ services }: Runtime, personId: string, input: PermitInput): Permit {
  return { ...input, id: services.createId(), personId, confirmedOn: null, isRenewalFiled: false };
}

function savePermit({ database, store }: Runtime, permit: Permit): void {
  upsertPermitRow(database, permit);
  store.setState(({ permits }) => ({ permits: upsertById(permits, permit) }));
}

export function addPermit(runtime: Runtime, personId: string, input: PermitInput): void {
  savePermit(runtime, createPermit(runtime, personId, input));
}

/** A new `endDate` starts a new renewal period, so it clears `isRenewalFiled`. */
export function updatePermit(runtime: Runtime, permit: Permit, changes: Partial<Permit>): void {
  const updatedPermit = { ...permit, ...changes };
  if (updatedPermit.endDate !== permit.endDate) updatedPermit.isRenewalFiled = false;
  savePermit(runtime, updatedPermit);
}

export function deletePermit({ database, store }: Runtime, permitId: string): void {
  deletePermitRow(database, permitId);
  store.setState(({ permits }) => ({ permits: removeById(permits, permitId) }));
}
