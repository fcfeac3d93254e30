import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { TRIP_KINDS } from '../../trips/trip';
import { definePersonIdColumn } from './people';

export const trips = sqliteTable('trips', {
  id: text().primaryKey(),
  startDate: text().notNull(),
  endDate: text(),
  kind: text({ enum: TRIP_KINDS }).notNull(),
  destination: text().notNull(),
});

export const tripParticipants = sqliteTable(
  'trip_participants',
  {
    tripId: text()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    personId: definePersonIdColumn(),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.personId] })],
);
