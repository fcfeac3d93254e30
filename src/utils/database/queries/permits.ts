import { eq } from 'drizzle-orm';
import type { Permit } from '../../permits/permit';
import type { AppDatabase } from '../database';
import { permits } from '../schema/permits';

export function selectPermitRows(database: AppDatabase): Permit[] {
  return database.select().from(permits).all();
}

export function upsertPermitRow(database: AppDatabase, permit: Permit): void {
  database
    .insert(permits)
    .values(permit)
    .onConflictDoUpdate({ target: permits.id, set: permit })
    .run();
}

export function deletePermitRow(database: AppDatabase, permitId: string): void {
  database.delete(permits).where(eq(permits.id, permitId)).run();
}
