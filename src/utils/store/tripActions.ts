import { deleteTripRow, upsertTripRows } from '../database/queries/trips';
import type { Trip } from '../trips/trip';
import { removeById, upsertById } from './recordLists';
import type { Runtime } from './runtime';

export function saveTrip({ database, store }: Runtime, trip: Trip): void {
  database.transaction((transaction) => upsertTripRows(transaction, trip));
  store.setState(({ trips }) => ({ trips: upsertById(trips, trip) }));
}

export function deleteTrip({ database, store }: Runtime, tripId: string): void {
  deleteTripRow(database, tripId);
  store.setState(({ trips }) => ({ trips: removeById(trips, tripId) }));
}
