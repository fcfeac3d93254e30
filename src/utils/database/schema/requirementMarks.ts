import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { MARK_STATUSES, REQUIREMENT_KINDS } from '../../requirements/requirement';
import { definePersonIdColumn } from './people';

export const requirementMarks = sqliteTable(
  'requirement_marks',
  {
    personId: definePersonIdColumn(),
    kind: text({ enum: REQUIREMENT_KINDS }).notNull(),
    status: text({ enum: MARK_STATUSES }).notNull(),
    note: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.personId, table.kind] })],
);
