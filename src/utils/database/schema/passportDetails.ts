import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { definePersonIdColumn } from './people';

export const passportDetails = sqliteTable('passport_details', {
  personId: definePersonIdColumn().primaryKey(),
  name: text().notNull(),
  photoId: text(),
  photoMimeType: text(),
});
