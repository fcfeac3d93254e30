import { randomUUID } from 'node:crypto';
import { documentScenarios } from '../../../dev/scenarios/documentScenarios';
import { SAMPLE_IMAGE, SAMPLE_PDF } from '../../../dev/scenarios/sampleFiles';
import { addSamplePerson } from '../../../dev/scenarios/scenario';
import { createFakeRuntime, readTables, restoreFile } from '../../../test/dataExportActions';
import { VERSION_1_EXPORT } from '../../../test/exportFiles';
import { insertRows, listTableNames } from '../database/database';
import { answers } from '../database/schema/practice';
import { attachDocument } from '../store/documentActions';
import { replacePassportPhoto } from '../store/passportActions';
import { createExportFile } from './createExportFile';
import { parseExport } from './parseExport';

let runtime;
let services;

beforeEach(async () => {
  runtime = await createFakeRuntime();
  ({ services } = runtime);
});

test('every table has a list in the export, except news and the nested trip participants', () => {
  const { records } = parseExport(VERSION_1_EXPORT.bytes);
  const toCamelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
  const omittedTables = listTableNames(runtime.database).filter(
    (name) => !records[toCamelCase(name)],
  );
  expect(omittedTables.sort()).toEqual(['news_items', 'news_refresh', 'trip_participants']);
});

describe('with the same people on the phone', () => {
  beforeEach(() => restoreFile(runtime, VERSION_1_EXPORT));

  test('a document attached after the export is kept with its file', async () => {
    const document = await attachDocument(runtime, 'v1-1', 'workEducation', SAMPLE_IMAGE);
    await restoreFile(runtime, VERSION_1_EXPORT);
    expect(runtime.store.getState().documents).toEqual([document]);
    expect(await services.fileStore.listFileIds()).toEqual([document.id]);
  });

  test('the photo is kept and the passport name is restored', async () => {
    await replacePassportPhoto(runtime, { personId: 'v1-1', name: 'Edited' }, SAMPLE_IMAGE);
    await restoreFile(runtime, VERSION_1_EXPORT);
    expect(runtime.store.getState().passportDetails).toMatchObject([
      { name: 'Zoë Müller', photoId: 'id-1' },
    ]);
  });

  test('the photo is kept if the export has no passport details for its person', async () => {
    await replacePassportPhoto(runtime, { personId: 'v1-13', name: '' }, SAMPLE_IMAGE);
    await restoreFile(runtime, VERSION_1_EXPORT);
    expect(await services.fileStore.listFileIds()).toEqual(['id-1']);
  });

  test('files that were attached again are not reported as missing', async () => {
    await attachDocument(runtime, 'v1-1', 'languageWritten', SAMPLE_PDF);
    await replacePassportPhoto(runtime, { personId: 'v1-1', name: '' }, SAMPLE_IMAGE);
    await restoreFile(runtime, VERSION_1_EXPORT);
    expect(runtime.store.getState().missingFiles).toMatchObject([
      { fileName: 'Debt register extract.pdf' },
    ]);
  });
});

describe('with another person on the phone', () => {
  beforeEach(() => documentScenarios.evidence(runtime));

  test('their files are deleted', async () => {
    await restoreFile(runtime, VERSION_1_EXPORT);
    expect(services.storedBytesById.size).toBe(0);
  });

  test('a failure in the last insert keeps every row and file', async () => {
    const expectedTables = await readTables(services);
    services.sqlite.run(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON answers BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );
    await expect(restoreFile(runtime, VERSION_1_EXPORT)).rejects.toThrow('disk full');
    expect(await readTables(services)).toEqual(expectedTables);
    expect(services.storedBytesById.size).toBe(3);
  });
});

describe('with a long answer log', () => {
  function addAnswers(answerCount) {
    services.createId = randomUUID;
    const { id: personId } = addSamplePerson(runtime, {});
    const rows = Array.from({ length: answerCount }, () => ({
      id: randomUUID(),
      personId,
      questionId: 'politics-foreign-policy-and-security-027',
      isCorrect: false,
      answeredAt: '2027-01-09T11:00:00.000Z',
    }));
    runtime.database.transaction((transaction) => insertRows(transaction, answers, rows));
    return rows;
  }

  test('50,000 answers are all restored', async () => {
    addAnswers(50_000);
    const target = await createFakeRuntime();
    await restoreFile(target, createExportFile(runtime));
    expect((await readTables(target.services)).answers.length).toBe(50_000);
  });

  test('an export of 110,000 answers stays under 20 MB by omitting the oldest', () => {
    const rows = addAnswers(110_000);
    const { bytes } = createExportFile(runtime);
    expect(bytes.length).toBeLessThan(20_000_000);
    expect(parseExport(bytes).records.answers[0]).toEqual(rows[30_000]);
  });
});
