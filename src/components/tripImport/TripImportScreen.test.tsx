import { screen } from '@testing-library/react-native';
import { COUNTING_PERSON, residenceScenarios } from '../../../dev/scenarios/residenceScenarios';
import { defineScenario } from '../../../dev/scenarios/scenario';
import { readTables } from '../../../test/dataExportActions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { AMBIGUOUS_CELLS, LATIN_1_FILE, MIXED_TRIPS_FILE } from '../../../test/tripFiles';
import {
  chooseOption,
  enterText,
  openTab,
  pressButton,
  pressByRole,
} from '../../../test/userActions';

let services;

async function openFile(file = MIXED_TRIPS_FILE) {
  await pressButton(/^Import trips/);
  services.setPickedFile(file);
  await pressButton('Choose a CSV file');
}

describe('with one person', () => {
  beforeEach(async () => {
    ({ services } = await renderApp({ scenario: residenceScenarios.counting }));
    await pressButton('Trips');
  });

  test('the preview names a bad row', async () => {
    await openFile();
    expect(screen.getByText('Row 6')).toBeOnTheScreen();
    expect(screen.getByText('The last day is missing.')).toBeOnTheScreen();
  });

  test('the count after a restart is the previewed one', async () => {
    await openFile();
    expect(screen.getByText('2,318 → 2,304')).toBeOnTheScreen();
    await pressButton('Import 2 trips');
    await restartApp(services);
    expect(screen.getByText('2,304')).toBeOnTheScreen();
  });

  test('pasted cells are read in the chosen date order', async () => {
    await pressButton('Import trips');
    await enterText('Or paste the cells', AMBIGUOUS_CELLS);
    await pressButton('Continue');
    await chooseOption(/^Month first/);
    await pressButton('Continue');
    expect(screen.getByText('2,318 → 2,256')).toBeOnTheScreen();
  });

  test('a write that fails midway is reported and rolled back', async () => {
    const initialTables = await readTables(services);
    services.sqlite.exec(
      "CREATE TRIGGER fail BEFORE INSERT ON trip_participants BEGIN SELECT RAISE(ABORT, 'full'); END",
    );
    await openFile();
    await pressButton('Import 2 trips');
    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t save this/);
    expect(await readTables(services)).toEqual(initialTables);
  });

  test('a file that is not UTF-8 is refused', async () => {
    await openFile(LATIN_1_FILE);
    expect(screen.getByText('This file is not UTF-8 text')).toBeOnTheScreen();
  });

  test('a file that cannot be read is reported', async () => {
    services.filePicker.readFile.mockRejectedValue(new Error('ENOENT'));
    await openFile();
    expect(screen.getByText('We couldn’t open this file')).toBeOnTheScreen();
  });

  test('every trip of an export is already saved', async () => {
    await pressButton('Export trips');
    await openFile(services.temporaryFilesByUri.get(services.shareFile.mock.calls[0][0]));
    expect(screen.getByText('9 already saved')).toBeOnTheScreen();
  });
});

test('a trip stored for one of two participants is stored once for both', async () => {
  const scenario = defineScenario(COUNTING_PERSON, { name: 'Partner', arrivalDate: '2026-01-09' });
  ({ services } = await renderApp({ scenario }));
  await openTab('You');
  await openFile();
  await pressByRole('checkbox', 'Partner');
  expect(screen.getAllByText('365 → 361')).toHaveLength(2);
  await pressButton('Import 3 trips');
  const tables = await readTables(services);
  expect([tables.trips.length, tables.trip_participants.length]).toEqual([11, 14]);
});
