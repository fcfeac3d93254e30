import * as v from 'valibot';
import { EXPORT_FORMAT, EXPORT_VERSION, exportSchema, type DataExport } from './exportSchema';
import { RECORD_FAULTS, RestoreError } from './RestoreError';

const ownFormatSchema = v.object({ format: v.literal(EXPORT_FORMAT) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(EXPORT_VERSION)) });

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RestoreError('notUtf8');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new RestoreError('notJson');
  }
}

/** Throws a `RestoreError` for the first fault in `bytes`. */
export function parseExport(bytes: Uint8Array): DataExport {
  const json = parseJson(decodeUtf8(bytes));
  if (!v.is(ownFormatSchema, json)) throw new RestoreError('foreignFormat');
  if (v.is(newerVersionSchema, json)) throw new RestoreError('newerVersion');

  const result = v.safeParse(exportSchema, json, { abortEarly: true });
  if (result.success) return result.output;
  const [{ message, path }] = result.issues;
  const reason = RECORD_FAULTS.find((fault) => fault === message) ?? 'invalidValue';
  throw new RestoreError(
    reason,
    path?.map(({ key }) => key),
  );
}
