import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { definePersonIdColumn } from './people';

export const letters = sqliteTable('letters', {
  id: text().primaryKey(),
  personId: definePersonIdColumn(),
  receivedOn: text().notNull(),
  summary: text().notNull(),
  replyDeadline: text(),
  hasReminder: integer({ mode: 'boolean' }).notNull(),
  isAnswered: integer({ mode: 'boolean' }).notNull(),
});
