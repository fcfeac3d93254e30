/** The validation messages of the export schema. */
export const RECORD_FAULTS = [
  'invalidDate',
  'dateOrder',
  'duplicate',
  'unknownPerson',
  'noPeople',
  'tooManyPeople',
] as const;
export type RecordFault = (typeof RECORD_FAULTS)[number];

type RestoreErrorReason =
  | RecordFault
  | 'invalidValue'
  | 'unreadable'
  | 'tooLarge'
  | 'empty'
  | 'notUtf8'
  | 'notJson'
  | 'foreignFormat'
  | 'newerVersion';

/** The keys that lead to a value of the file, such as `['records', 'trips', 2, 'endDate']`. */
export type JsonPath = readonly unknown[];

/** A refused file. Each reason has its own message for the user, under `dataExport.errors`. */
export class RestoreError extends Error {
  readonly reason: RestoreErrorReason;
  readonly path: JsonPath;

  constructor(reason: RestoreErrorReason, path: JsonPath = []) {
    super(`Export refused with reason "${reason}" at path "${path.join('.')}"`);
    this.name = 'RestoreError';
    this.reason = reason;
    this.path = path;
  }
}
