import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { REQUIREMENT_KINDS } from '../../requirements/requirement';
import { definePersonIdColumn } from './people';

export const documents = sqliteTable('documents', {
  id: text().primaryKey(),
  personId: definePersonIdColumn(),
  requirementKind: text({ enum: REQUIREMENT_KINDS }).notNull(),
  fileName: text().notNull(),
  mimeType: text().notNull(),
  expiresOn: text(),
  addedOn: text().notNull(),
});

export const missingFiles = sqliteTable('missing_files', {
  id: text().primaryKey(),
  personId: definePersonIdColumn(),
  requirementKind: text({ enum: REQUIREMENT_KINDS }),
  fileName: text(),
});
