import { deleteTripRow, insertTripRows, upsertTripRows } from '../database/queries/trips';
import type { TripImportPlan } from '../trips/planTripImport';
import type { Trip } from '../trips/trip';
import { removeById, upsertById } from './recordLists';
import type { Runtime } from './runtime';

export function saveTrip({ database, store }: Runtime, trip: Trip): void {
  database.transaction((transaction) => upsertTripRows(transaction, trip));
  store.setState(({ trips }) => ({ trips: upsertById(trips, trip) }));
}

export function importTrips({ services, database, store }: Runtime, plan: TripImportPlan): void {
  const newTrips = plan.newTrips.map((trip) => ({ ...trip, id: services.createId() }));
  database.transaction((transaction) => {
    insertTripRows(transaction, newTrips);
    for (const trip of plan.sharedTrips) upsertTripRows(transaction, trip);
  });
  const sharedTripsById = new Map(plan.sharedTrips.map((trip) => [trip.id, trip]));
  store.setState(({ trips }) => ({
    trips: [...trips.map((trip) => sharedTripsById.get(trip.id) ?? trip), ...newTrips],
  }));
}

export function deleteTrip({ database, store }: Runtime, tripId: string): void {
  deleteTripRow(database, tripId);
  store.setState(({ trips }) => ({ trips: removeById(trips, tripId) }));
}
