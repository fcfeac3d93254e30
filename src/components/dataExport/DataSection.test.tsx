import { screen } from '@testing-library/react-native';
import { documentScenarios } from '../../../dev/scenarios/documentScenarios';
import { renderApp, restartApp } from '../../../test/renderApp';
import { openTab, pressButton, skipQuestions } from '../../../test/userActions';

let services;

beforeEach(async () => {
  ({ services } = await renderApp({ scenario: documentScenarios.evidence }));
  await openTab('You');
});

describe('export', () => {
  beforeEach(() => pressButton(/^Export your records/));

  test('the sheet says that evidence and photos are left out', () => {
    expect(screen.getByText('No evidence or photos')).toBeOnTheScreen();
  });

  test('a dated JSON file goes to the share sheet', async () => {
    await pressButton('Save or send the file');
    expect(services.shareFile).toHaveBeenCalledWith(
      'file:///cache/1/passweg-2027-01-09.json',
      'application/json',
    );
  });

  test('the temporary copy is deleted at the next launch', async () => {
    await pressButton('Save or send the file');
    expect(services.temporaryFilesByUri.size).toBe(1);
    await restartApp(services);
    expect(services.temporaryFilesByUri.size).toBe(0);
  });

  test('a failing share sheet is reported', async () => {
    services.shareFile.mockRejectedValue(new Error('No activity found'));
    await pressButton('Save or send the file');
    expect(screen.getByText(/couldn’t share this file/)).toBeOnTheScreen();
  });

  test('a full disk is reported', async () => {
    services.temporaryFiles.writeFile.mockRejectedValue(new Error('ENOSPC'));
    services.getAvailableDiskSpace.mockReturnValue(0);
    await pressButton('Save or send the file');
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  });
});

describe('delete all', () => {
  beforeEach(() => pressButton(/^Delete all data/));

  test('the confirmation names what will be lost', () => {
    expect(screen.getByText(/2 permits.*9 trips.*3 documents/s)).toBeOnTheScreen();
  });

  test('cancelling keeps the records', async () => {
    await pressButton('Cancel');
    await restartApp(services);
    expect(screen.getByText('2,318')).toBeOnTheScreen();
  });

  test('confirming opens Welcome, from which a new record can start', async () => {
    await pressButton('Delete everything');
    await pressButton('Find out in two minutes');
    await skipQuestions();
    expect(screen.getByLabelText('Dashboard')).toBeSelected();
  });

  test('a database failure says that the records are still there', async () => {
    services.setDatabaseReadOnly(true);
    await pressButton('Delete everything');
    expect(screen.getByText(/couldn’t delete.*Your records and files/s)).toBeOnTheScreen();
  });

  test('a partial failure names what is left', async () => {
    services.fileStore.deleteFile.mockRejectedValueOnce(new Error('EPERM'));
    await pressButton('Delete everything');
    expect(screen.getByText(/couldn’t delete.*Your documents/s)).toBeOnTheScreen();
  });

  test('a retry deletes what was left', async () => {
    services.fileStore.deleteFile.mockRejectedValueOnce(new Error('EPERM'));
    await pressButton('Delete everything');
    await pressButton('Try again');
    expect(services.storedBytesById.size).toBe(0);
    expect(screen.getByText('All your data is deleted from this phone.')).toBeOnTheScreen();
  });
});
