import { assert, asyncProperty } from 'fast-check';
import { createExportFile } from '../../src/utils/dataExport/createExportFile';
import { reconcileFiles } from '../../src/utils/store/fileActions';
import { createRuntime } from '../../src/utils/store/runtime';
import { createFakeRuntime, readTables, restoreFile } from '../dataExportActions';
import { VERSION_1_EXPORT } from '../exportFiles';
import { tableRowsArbitrary } from './tableRowsArbitrary';

function assertForAllDatabases(checkRuntime) {
  const property = asyncProperty(tableRowsArbitrary, async (tableRows) => {
    const { services, database } = await createFakeRuntime();
    for (const [table, rows] of tableRows) {
      for (const row of rows) database.insert(table).values(row).onConflictDoNothing().run();
    }
    await checkRuntime(await createRuntime(services));
  });
  return assert(property, { seed: 1848, numRuns: 100 });
}

test('export then restore on the same phone leaves every row as it was', async () => {
  await assertForAllDatabases(async (runtime) => {
    const expectedTables = await readTables(runtime.services);
    await restoreFile(runtime, createExportFile(runtime));
    expect(await readTables(runtime.services)).toEqual(expectedTables);
  });
});

test('export then restore on another phone, years later, gives the same rows without files', async () => {
  await assertForAllDatabases(async (source) => {
    const target = await createFakeRuntime({ today: '2057-01-09' });
    await restoreFile(target, VERSION_1_EXPORT);
    await restoreFile(target, createExportFile(source));
    // `source` has no stored files either, so this records its documents and photos as missing.
    await reconcileFiles(source);
    expect(await readTables(target.services)).toEqual(await readTables(source.services));
  });
});
