import { integer, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';
import { PERMIT_TYPES } from '../../permits/permit';
import { definePersonIdColumn } from './people';

export const permits = sqliteTable(
  'permits',
  {
    id: text().primaryKey(),
    personId: definePersonIdColumn(),
    type: text({ enum: PERMIT_TYPES }).notNull(),
    startDate: text().notNull(),
    endDate: text(),
    confirmedOn: text(),
    isRenewalFiled: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [unique('permits_person_start_date').on(table.personId, table.startDate)],
);
