import { screen } from '@testing-library/react-native';
import { documentScenarios } from '../../../dev/scenarios/documentScenarios';
import { readTables } from '../../../test/dataExportActions';
import { createEditedExport, createJsonFile, VERSION_1_EXPORT } from '../../../test/exportFiles';
import { renderApp, restartApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';

let services;

async function chooseFile(file) {
  services.setPickedFile(file);
  await pressButton(/^Choose (a|another) file$/);
}

describe('from Welcome', () => {
  beforeEach(async () => {
    ({ services } = await renderApp());
    await pressButton('Restore from an export');
    await chooseFile(VERSION_1_EXPORT);
  });

  test('the preview names the people in the export', () => {
    expect(screen.getByText('Zoë and João')).toBeOnTheScreen();
  });

  test('cancelling the picker keeps the chosen export', async () => {
    await chooseFile(null);
    expect(screen.getByLabelText('Trips: 10')).toBeOnTheScreen();
  });

  test('the files to attach again are listed after the restore', async () => {
    await pressButton('Restore these records');
    expect(screen.getByText('Language certificate.pdf')).toBeOnTheScreen();
  });

  test('the dashboard shows the restored count after a restart', async () => {
    await pressButton('Restore these records');
    await pressButton('Got it');
    await restartApp(services);
    expect(screen.getByText('2,318')).toBeOnTheScreen();
  });
});

describe('from You', () => {
  let initialTables;

  beforeEach(async () => {
    ({ services } = await renderApp({ scenario: documentScenarios.evidence }));
    await openTab('You');
    await pressButton(/^Restore from an export/);
    initialTables = await readTables(services);
  });

  test('the preview compares the export with the phone', async () => {
    await chooseFile(VERSION_1_EXPORT);
    expect(screen.getByLabelText('Trips: 9 on this phone, 10 in the export')).toBeOnTheScreen();
  });

  test('the confirmation names what will be lost', async () => {
    await chooseFile(VERSION_1_EXPORT);
    await pressButton('Restore these records');
    expect(
      screen.getByText(/profile “Me”.*2 permits.*9 trips.*3 documents and their files/s),
    ).toBeOnTheScreen();
  });

  test('cancelling the confirmation changes nothing', async () => {
    await chooseFile(VERSION_1_EXPORT);
    await pressButton('Restore these records');
    await pressButton('Cancel');
    expect(await readTables(services)).toEqual(initialTables);
  });

  test('a confirmed restore opens the dashboard of the first person', async () => {
    await chooseFile(VERSION_1_EXPORT);
    await pressButton('Restore these records');
    await pressButton('Replace and restore');
    await pressButton('Got it');
    expect(screen.getByLabelText('Dashboard')).toBeSelected();
    expect(screen.getByText('Zoë')).toBeOnTheScreen();
  });

  test('a failed write is reported', async () => {
    services.setDatabaseReadOnly(true);
    await chooseFile(VERSION_1_EXPORT);
    await pressButton('Restore these records');
    await pressButton('Replace and restore');
    expect(screen.getByText(/couldn’t restore this export/)).toBeOnTheScreen();
  });

  test('a file that cannot be read is reported', async () => {
    services.filePicker.readFile.mockRejectedValue(new Error('ENOENT'));
    await chooseFile(VERSION_1_EXPORT);
    expect(screen.getByText('We couldn’t open this file')).toBeOnTheScreen();
  });

  test.each([
    ['This file is too large', { ...VERSION_1_EXPORT, byteCount: 20 * 1024 * 1024 + 1 }],
    ['This file is empty', createJsonFile('')],
    ['not UTF-8', createJsonFile(Buffer.from(VERSION_1_EXPORT.bytes.toString(), 'latin1'))],
    ['cut off', createJsonFile(VERSION_1_EXPORT.bytes.subarray(0, -10))],
    ['not a Passweg export', createJsonFile('{"version":7}')],
    ['needs a newer Passweg', createJsonFile('{"format":"passweg-export","version":999}')],
    ['“exportedOn”: a value is missing', createEditedExport((json) => delete json.exportedOn)],
    [
      'Trips, entry 3 (endDate): the date is not valid',
      createEditedExport(({ records }) => (records.trips[2].endDate = '2023-02-30')),
    ],
    [
      'Permits, entry 1: the dates are in the wrong order',
      createEditedExport(({ records }) => (records.permits[0].endDate = '2018-01-01')),
    ],
    [
      'Letters, entry 2: it repeats',
      createEditedExport(({ records }) => records.letters.push(records.letters[0])),
    ],
    [
      'Permits, entry 3: its person is not in the file',
      createEditedExport(({ records }) => records.people.pop()),
    ],
    ['no person in it', createEditedExport(({ records }) => (records.people = []))],
    [
      'two people at most',
      createEditedExport(({ records }) =>
        records.people.push({ ...records.people[0], id: 'third' }),
      ),
    ],
  ])('the refusal "%s" changes nothing', async (message, file) => {
    await chooseFile(file);
    expect(screen.getByText(message, { exact: false })).toBeOnTheScreen();
    expect(await readTables(services)).toEqual(initialTables);
    expect(services.storedBytesById.size).toBe(3);
  });
});
