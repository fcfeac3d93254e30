import { eq, notInArray } from 'drizzle-orm';
import type { Trip } from '../../trips/trip';
import { insertRows, type AppDatabase } from '../database';
import { tripParticipants, trips } from '../schema/trips';

export function selectTripRows(database: AppDatabase): Trip[] {
  const tripsById = new Map<string, Trip>();
  for (const row of database.select().from(trips).all()) {
    tripsById.set(row.id, { ...row, participantIds: [] });
  }
  for (const { tripId, personId } of database.select().from(tripParticipants).all()) {
    tripsById.get(tripId)?.participantIds.push(personId);
  }
  return [...tripsById.values()];
}

/** Writes two tables, so `transaction` must be an open transaction. */
export function upsertTripRows(transaction: AppDatabase, { participantIds, ...row }: Trip): void {
  transaction.insert(trips).values(row).onConflictDoUpdate({ target: trips.id, set: row }).run();
  transaction.delete(tripParticipants).where(eq(tripParticipants.tripId, row.id)).run();
  transaction
    .insert(tripParticipants)
    .values(participantIds.map((personId) => ({ tripId: row.id, personId })))
    .run();
}

/** Writes two tables in batches, so `transaction` must be an open transaction. */
export function insertTripRows(transaction: AppDatabase, newTrips: Trip[]): void {
  const participantRows = newTrips.flatMap(({ id, participantIds }) =>
    participantIds.map((personId) => ({ tripId: id, personId })),
  );
  insertRows(transaction, trips, newTrips);
  insertRows(transaction, tripParticipants, participantRows);
}

export function deleteTripRow(database: AppDatabase, tripId: string): void {
  database.delete(trips).where(eq(trips.id, tripId)).run();
}

export function deleteTripRowsWithoutParticipants(database: AppDatabase): void {
  const referencedTripIds = database.select({ id: tripParticipants.tripId }).from(tripParticipants);
  database.delete(trips).where(notInArray(trips.id, referencedTripIds)).run();
}
