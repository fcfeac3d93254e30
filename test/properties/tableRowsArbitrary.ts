import { getTableColumns } from 'drizzle-orm';
import * as fc from 'fast-check';
import { alertSettings } from '../../src/utils/database/schema/alertSettings';
import { documents } from '../../src/utils/database/schema/documents';
import { letters } from '../../src/utils/database/schema/letters';
import { passportDetails } from '../../src/utils/database/schema/passportDetails';
import { dismissedSteps, people } from '../../src/utils/database/schema/people';
import { permits } from '../../src/utils/database/schema/permits';
import {
  answers,
  dailyQuestions,
  questionProgress,
} from '../../src/utils/database/schema/practice';
import { requirementMarks } from '../../src/utils/database/schema/requirementMarks';
import { tripParticipants, trips } from '../../src/utils/database/schema/trips';
import { toEpochDay, toIsoDate } from '../../src/utils/dates/isoDate';

function createDateArbitrary(minDate = '1900-01-01') {
  return fc.integer({ min: toEpochDay(minDate), max: toEpochDay('2047-01-09') }).map(toIsoDate);
}

/** Follows the column's definition, so a column that the export omits fails the round trip. */
function createValueArbitrary(name, { enumValues, dataType }) {
  if (enumValues) return fc.constantFrom(...enumValues);
  if (dataType === 'boolean') return fc.boolean();
  if (dataType === 'number') return fc.nat(1000);
  if (name === 'time') return fc.constantFrom('00:00', '07:30', '23:59');
  if (/^id$|Id$/.test(name)) return fc.noBias(fc.uuid());
  if (/^date$|Date$|On$|Deadline$/.test(name)) return createDateArbitrary();
  if (name.endsWith('At')) return createDateArbitrary().map((date) => `${date}T23:59:59.999Z`);
  return fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
}

function createRowArbitrary(table, personIds) {
  const fields = Object.entries(getTableColumns(table)).map(([name, column]) => {
    if (name === 'personId') return [name, fc.constantFrom(...personIds)];
    const value = createValueArbitrary(name, column);
    return [name, column.notNull ? value : fc.option(value)];
  });
  return fc.record(Object.fromEntries(fields), { noNullPrototype: true });
}

/** The app stores no reversed date range, and no `photoMimeType` without a photo. */
function toStorableRow(row) {
  if (row.photoId === null) return { ...row, photoMimeType: null };
  if (row.endDate && row.endDate < row.startDate) return { ...row, endDate: row.startDate };
  if (row.replyDeadline && row.replyDeadline < row.receivedOn) {
    return { ...row, replyDeadline: row.receivedOn };
  }
  return row;
}

function createTableArbitrary(table, personIds) {
  const rows = fc.array(createRowArbitrary(table, personIds).map(toStorableRow));
  return rows.map((values) => [[table, values]]);
}

function createTripTablesArbitrary(personIds) {
  const trip = fc.tuple(
    createRowArbitrary(trips).map(toStorableRow),
    fc.shuffledSubarray(personIds, { minLength: 1 }),
  );
  return fc.array(trip).map((entries) => [
    [trips, entries.map(([row]) => row)],
    [
      tripParticipants,
      entries.flatMap(([row, ids]) => ids.map((personId) => ({ tripId: row.id, personId }))),
    ],
  ]);
}

const DETAIL_TABLES = [
  permits,
  letters,
  requirementMarks,
  dismissedSteps,
  documents,
  passportDetails,
  alertSettings,
  questionProgress,
  dailyQuestions,
  answers,
];

/** `[table, rows]` pairs for one or two people, in an order that satisfies the foreign keys. */
export const tableRowsArbitrary = fc
  .array(createRowArbitrary(people), { minLength: 1, maxLength: 2 })
  .map((rows) => rows.sort((first, second) => first.createdAt.localeCompare(second.createdAt)))
  .chain((personRows) => {
    const personIds = personRows.map(({ id }) => id);
    const detailTables = DETAIL_TABLES.map((table) => createTableArbitrary(table, personIds));
    return fc
      .tuple(createTripTablesArbitrary(personIds), ...detailTables)
      .map((tableRows) => [[people, personRows], ...tableRows.flat()]);
  });
