import { listTableNames } from '../src/utils/database/database';
import { parseExport } from '../src/utils/dataExport/parseExport';
import { restoreExport } from '../src/utils/dataExport/restoreExport';
import { createRuntime } from '../src/utils/store/runtime';
import { createFakeServices } from './fakes/createFakeServices';

export async function createFakeRuntime(options = undefined) {
  return createRuntime(await createFakeServices(options));
}

export async function restoreFile(runtime, file) {
  await restoreExport(runtime, parseExport(file.bytes));
}

/** The raw rows of each table that has any, sorted so that storage order does not matter. */
export async function readTables(services) {
  const tableNames = listTableNames(await services.openDatabase());
  return Object.fromEntries(
    tableNames.flatMap((name) =>
      services.sqlite.exec(`SELECT * FROM ${name}`).map(({ values }) => [name, values.sort()]),
    ),
  );
}
