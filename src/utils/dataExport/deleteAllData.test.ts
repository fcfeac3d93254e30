import { SAMPLE_PDF } from '../../../dev/scenarios/sampleFiles';
import { createFakeRuntime, readTables } from '../../../test/dataExportActions';
import { readVersion1Database } from '../../../test/exportFiles';
import { syncAlerts } from '../alerts/syncAlerts';
import { updateAlertStatus } from '../store/alertStatus';
import { attachDocument } from '../store/documentActions';
import { createRuntime } from '../store/runtime';
import { updateViewPreferences } from '../store/viewPreferences';
import { publishWidgetSnapshot } from '../widgets/publishWidgetSnapshot';
import { deleteAllData } from './deleteAllData';

jest.mock('../alerts/syncAlerts', () => ({ syncAlerts: jest.fn() }));
jest.mock('../widgets/publishWidgetSnapshot', () => ({ publishWidgetSnapshot: jest.fn() }));

let runtime;
let services;

beforeEach(async () => {
  runtime = await createFakeRuntime({ databaseBytes: readVersion1Database() });
  ({ services } = runtime);
  await attachDocument(runtime, 'v1-1', 'cleanRecord', SAMPLE_PDF);
  updateViewPreferences(runtime, { selectedPersonId: 'v1-13', isTranslationVisible: false });
});

test('every table is emptied, including one that a later version adds', async () => {
  services.sqlite.run(
    "CREATE TABLE visits (person_id REFERENCES people (id)); INSERT INTO visits VALUES ('v1-1')",
  );
  await deleteAllData(runtime);
  expect(await readTables(services)).toEqual({});
});

test('no entered value is left in the bytes of the database', async () => {
  const values = ['Zoë', 'São Paulo', 'tax statement', '2019-03-01', 'certificate.pdf', 'v1-'];
  const findValues = (bytes) => values.filter((value) => Buffer.from(bytes).includes(value));
  expect(findValues(readVersion1Database())).toEqual(values);
  await deleteAllData(runtime);
  expect(findValues(services.sqlite.export())).toEqual([]);
});

test('the journal mode is one that removes the journal at each commit', () => {
  expect(services.sqlite.exec('PRAGMA journal_mode')[0].values).toEqual([['delete']]);
});

test('the files and the key are deleted', async () => {
  await deleteAllData(runtime);
  expect(services.storedBytesById.size).toBe(0);
  expect(await services.keyStore.getKey()).toBeNull();
});

test('the store equals that of a new installation', async () => {
  await deleteAllData(runtime);
  expect(runtime.store.getState()).toEqual((await createFakeRuntime()).store.getState());
});

test('the next launch equals that of a new installation', async () => {
  await deleteAllData(runtime);
  const { store } = await createRuntime(services);
  expect(store.getState()).toEqual((await createFakeRuntime()).store.getState());
});

test.each([
  ['syncAlerts', syncAlerts],
  ['publishWidgetSnapshot', publishWidgetSnapshot],
])('%s runs once the store has no person', async (_name, applyOutput) => {
  applyOutput.mockImplementationOnce(({ store }) => store.getState().people);
  await deleteAllData(runtime);
  expect(applyOutput).toHaveLastReturnedWith([]);
});

test('a failed step is reported and does not stop the later ones', async () => {
  services.fileStore.deleteFile.mockRejectedValue(new Error('EPERM'));
  services.preferences.clear = () => Promise.reject(new Error('EIO'));
  syncAlerts.mockImplementationOnce(() => updateAlertStatus(runtime, { hasSyncFailed: true }));
  publishWidgetSnapshot.mockRejectedValueOnce(new Error('EIO'));
  expect(await deleteAllData(runtime)).toEqual(['files', 'preferences', 'alerts', 'widgets']);
});

test('the files are kept if the rows cannot be deleted', async () => {
  services.setDatabaseReadOnly(true);
  expect(await deleteAllData(runtime)).toEqual(['records']);
  expect(services.storedBytesById.size).toBe(1);
});
