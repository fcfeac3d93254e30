import * as v from 'valibot';
import { decodeUtf8 } from '../files/textFiles';
import { EXPORT_FORMAT, EXPORT_VERSION, exportSchema, type DataExport } from './exportSchema';
import { RECORD_FAULTS, RestoreError } from './RestoreError';

const ownFormatSchema = v.object({ format: v.literal(EXPORT_FORMAT) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(EXPORT_VERSION)) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new RestoreError('notJson');
  }
}

/** Throws a `RestoreError` for the first fault in `bytes`. */
export function parseExport(bytes: Uint8Array): DataExport {
  const text = decodeUtf8(bytes);
  if (text === null) throw new RestoreError('notUtf8');
  const json = parseJson(text);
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
