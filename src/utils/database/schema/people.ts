import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { CANTON_CODES } from '../../people/cantons';
import {
  DECISION_OUTCOMES,
  MARITAL_STATUSES,
  NATURALISATION_ROUTES,
  ROUTE_OVERRIDES,
  SPOUSE_CITIZENSHIP_ORIGINS,
} from '../../people/person';

export const people = sqliteTable('people', {
  id: text().primaryKey(),
  name: text(),
  arrivalDate: text(),
  birthDate: text(),
  canton: text({ enum: CANTON_CODES }),
  maritalStatus: text({ enum: MARITAL_STATUSES }),
  hasSwissSpouse: integer({ mode: 'boolean' }),
  marriageDate: text(),
  spouseCitizenshipOrigin: text({ enum: SPOUSE_CITIZENSHIP_ORIGINS }),
  routeOverride: text({ enum: ROUTE_OVERRIDES }).notNull(),
  hasEarlyCEligibility: integer({ mode: 'boolean' }).notNull(),
  hasAppliedForCPermit: integer({ mode: 'boolean' }).notNull(),
  confirmedYearsRoute: text({ enum: NATURALISATION_ROUTES }),
  filedDate: text(),
  filedCanton: text({ enum: CANTON_CODES }),
  decisionDate: text(),
  decisionOutcome: text({ enum: DECISION_OUTCOMES }),
  createdAt: text().notNull(),
});

/** A `person_id` column whose rows are deleted with the person. */
export function definePersonIdColumn() {
  return text()
    .notNull()
    .references(() => people.id, { onDelete: 'cascade' });
}

export const dismissedSteps = sqliteTable(
  'dismissed_steps',
  { personId: definePersonIdColumn(), dismissalId: text().notNull() },
  (table) => [primaryKey({ columns: [table.personId, table.dismissalId] })],
);
