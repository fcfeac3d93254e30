import { createFakeRuntime, restoreFile } from '../../../test/dataExportActions';
import { readVersion1Database, VERSION_1_EXPORT } from '../../../test/exportFiles';
import { selectLatestAnswerRows } from '../database/queries/answers';
import { createExportFile } from './createExportFile';
import { parseExport } from './parseExport';

function openDatabaseFixture() {
  return createFakeRuntime({ databaseBytes: readVersion1Database() });
}

async function openExportFixture() {
  const runtime = await createFakeRuntime();
  await restoreFile(runtime, VERSION_1_EXPORT);
  return runtime;
}

describe.each([
  ['database', openDatabaseFixture],
  ['export', openExportFixture],
])('the version 1 %s', (_fixture, openFixture) => {
  let runtime;
  let state;

  beforeAll(async () => {
    runtime = await openFixture();
    state = runtime.store.getState();
  });

  test.each(
    Object.entries({
      people: [
        { id: 'v1-1', name: 'Zoë', arrivalDate: '2019-03-01', canton: 'ZH' },
        { id: 'v1-13', name: 'João', marriageDate: '2020-02-29', filedDate: '2026-09-01' },
      ],
      permits: [
        { personId: 'v1-1', type: 'L', startDate: '2019-03-01', endDate: '2020-02-29' },
        { personId: 'v1-1', type: 'B', startDate: '2020-03-01', endDate: '2027-04-19' },
        { personId: 'v1-13', type: 'C', startDate: '2005-04-01', endDate: null },
      ],
      letters: [{ summary: 'Send the tax statement', replyDeadline: '2027-02-03' }],
      requirementMarks: [{ kind: 'languageWritten', status: 'met', note: 'fide test\nZürich' }],
      dismissedSteps: [{ personId: 'v1-1', dismissalId: 'checkEarlyCPermit' }],
      passportDetails: [{ personId: 'v1-1', name: 'Zoë Müller' }],
      alertSettings: [{ type: 'dailyQuestions', isEnabled: true, time: '07:30' }],
      dailyQuestions: [true, false, null, null, null].map((isCorrect) => ({ isCorrect })),
    }),
  )('has its %s', (listName, expectedRecords) => {
    expect(state[listName]).toMatchObject(expectedRecords);
  });

  test('has its ten trips', () => {
    expect(state.trips).toHaveLength(10);
  });

  test('has its shared trip', () => {
    expect(state.trips.find(({ id }) => id === 'v1-trip')).toMatchObject({
      startDate: '2027-05-01',
      endDate: '2027-05-09',
      kind: 'workOrStudy',
      destination: 'São Paulo',
      participantIds: ['v1-1', 'v1-13'],
    });
  });

  test('has its practice progress', () => {
    expect([...state.progressByPerson.get('v1-1').values()]).toMatchObject([
      { questionId: 'history-world-wars-001', consecutiveCorrectCount: 1, isInMistakesDeck: false },
      { questionId: 'history-world-wars-002', consecutiveCorrectCount: 0, isInMistakesDeck: true },
    ]);
  });

  test('has its answer log', () => {
    expect(selectLatestAnswerRows(runtime.database, 10)).toMatchObject([
      { isCorrect: true, answeredAt: '2027-01-09T11:00:00.000Z' },
      { isCorrect: false, answeredAt: '2027-01-09T11:00:00.000Z' },
    ]);
  });
});

test('the version 1 database agrees with the version 1 export in every field', async () => {
  const { bytes } = createExportFile(await openDatabaseFixture());
  expect(parseExport(bytes).records).toEqual(parseExport(VERSION_1_EXPORT.bytes).records);
});

test('the version 1 database has the records that a restore does not bring', async () => {
  const { store } = await openDatabaseFixture();
  expect(store.getState()).toMatchObject({
    documents: [{ fileName: 'Language certificate.pdf', expiresOn: '2030-01-31' }],
    passportDetails: [{ photoId: 'v1-16', photoMimeType: 'image/png' }],
    newsItems: [{ title: 'Sample story' }],
    newsUpdatedAt: '2027-01-09T11:00:00.000Z',
  });
});

test('the version 1 export names the files to attach again', async () => {
  const { store } = await openExportFixture();
  expect(store.getState().missingFiles).toMatchObject([
    { personId: 'v1-13', fileName: 'Debt register extract.pdf' },
    { personId: 'v1-1', fileName: 'Language certificate.pdf' },
    { personId: 'v1-1', fileName: null },
  ]);
});
