import { readFileSync } from 'node:fs';

export function createJsonFile(content) {
  return { name: 'export.json', mimeType: 'application/json', bytes: Buffer.from(content) };
}

export const VERSION_1_EXPORT = createJsonFile(readFileSync('test/fixtures/version1/export.json'));

/** The version 1 export after `editJson` has mutated its parsed content. */
export function createEditedExport(editJson) {
  const json = JSON.parse(VERSION_1_EXPORT.bytes.toString());
  editJson(json);
  return createJsonFile(JSON.stringify(json));
}

/** Returns a new buffer each time, since sql.js writes to the one that it opens. */
export function readVersion1Database() {
  return readFileSync('test/fixtures/version1/passweg.db');
}
