import * as v from 'valibot';
import { MAX_PERSON_COUNT } from '../people/person';
import {
  alertSettingSchema,
  answerSchema,
  dailyQuestionSchema,
  dateSchema,
  dismissedStepSchema,
  documentSchema,
  letterSchema,
  missingFileSchema,
  passportDetailsSchema,
  permitSchema,
  personSchema,
  questionProgressSchema,
  requirementMarkSchema,
  tripSchema,
} from './recordSchemas';

export const EXPORT_FORMAT = 'passweg-export';
export const EXPORT_VERSION = 1;
export const MAX_EXPORT_BYTES = 20 * 1024 * 1024;

function createPathItem(input: unknown, key: string | number): v.UnknownPathItem {
  return { type: 'unknown', origin: 'value', input, key, value: undefined };
}

/** A list in which no two records agree in all fields of one of the `uniqueKeys`. */
function createListSchema<Item extends object>(
  itemSchema: v.GenericSchema<Item>,
  ...uniqueKeys: (keyof Item)[][]
) {
  return v.pipe(
    v.array(itemSchema),
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed) return;
      for (const fields of uniqueKeys) {
        const seenKeys = new Set<string>();
        dataset.value.forEach((item, index, items) => {
          const key = JSON.stringify(fields.map((field) => item[field]));
          if (seenKeys.has(key)) {
            addIssue({ message: 'duplicate', path: [createPathItem(items, index)] });
          }
          seenKeys.add(key);
        });
      }
    }),
  );
}

const listsSchema = v.object({
  people: v.pipe(
    createListSchema(personSchema, ['id']),
    v.nonEmpty('noPeople'),
    v.maxLength(MAX_PERSON_COUNT, 'tooManyPeople'),
  ),
  permits: createListSchema(permitSchema, ['id'], ['personId', 'startDate']),
  trips: createListSchema(tripSchema, ['id']),
  letters: createListSchema(letterSchema, ['id']),
  requirementMarks: createListSchema(requirementMarkSchema, ['personId', 'kind']),
  dismissedSteps: createListSchema(dismissedStepSchema, ['personId', 'dismissalId']),
  documents: createListSchema(documentSchema, ['id']),
  missingFiles: createListSchema(missingFileSchema, ['id']),
  passportDetails: createListSchema(passportDetailsSchema, ['personId']),
  alertSettings: createListSchema(alertSettingSchema, ['type']),
  questionProgress: createListSchema(questionProgressSchema, ['personId', 'questionId']),
  dailyQuestions: createListSchema(dailyQuestionSchema, ['personId', 'position']),
  answers: createListSchema(answerSchema, ['id']),
});

export type ExportRecords = v.InferOutput<typeof listsSchema>;
export const listNameSchema = v.keyof(listsSchema);

function listReferencedPersonIds(record: ExportRecords[keyof ExportRecords][number]): string[] {
  if ('participantIds' in record) return record.participantIds;
  return 'personId' in record ? [record.personId] : [];
}

const personReferenceCheck = v.rawCheck<ExportRecords>(({ dataset, addIssue }) => {
  if (!dataset.typed) return;
  const records = dataset.value;
  const personIds = new Set(records.people.map(({ id }) => id));
  for (const [listName, list] of Object.entries(records)) {
    const index = list.findIndex((record) =>
      listReferencedPersonIds(record).some((personId) => !personIds.has(personId)),
    );
    if (index === -1) continue;
    addIssue({
      message: 'unknownPerson',
      path: [createPathItem(records, listName), createPathItem(list, index)],
    });
  }
});

export const exportSchema = v.object({
  format: v.literal(EXPORT_FORMAT),
  version: v.literal(EXPORT_VERSION),
  exportedOn: dateSchema,
  records: v.pipe(listsSchema, personReferenceCheck),
});

export type DataExport = v.InferOutput<typeof exportSchema>;
