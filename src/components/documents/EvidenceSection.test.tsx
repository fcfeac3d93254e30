import { screen } from '@testing-library/react-native';
import { documentScenarios } from '../../../dev/scenarios/documentScenarios';
import { eligibilityScenarios } from '../../../dev/scenarios/eligibilityScenarios';
import { SAMPLE_IMAGE, SAMPLE_PDF } from '../../../dev/scenarios/sampleFiles';
import { pickFile, renderRequirement } from '../../../test/documentActions';
import { pressButton } from '../../../test/userActions';

const MARK_MET_QUESTION = 'Mark this requirement as met?';

describe('attaching to an unmarked requirement', () => {
  let services;

  beforeEach(async () => {
    services = await renderRequirement('Writing, A2');
  });

  test('confirming the question marks it as met', async () => {
    await pickFile(services);
    await pressButton('Save');
    await pressButton('Mark as met');
    expect(screen.getByRole('radio', { name: 'Met' })).toBeChecked();
  });

  test('declining the question keeps the mark', async () => {
    await pickFile(services);
    await pressButton('Close');
    await pressButton('Not yet');
    expect(screen.getByRole('radio', { name: 'Unknown' })).toBeChecked();
  });

  test('deleting the new document skips the question', async () => {
    await pickFile(services);
    await pressButton('Delete document');
    await pressButton('Delete document');
    expect(screen.queryByText(MARK_MET_QUESTION)).toBeNull();
  });

  test('the picker’s plaintext copy is deleted', async () => {
    await pickFile(services);
    expect(services.temporaryFilesByUri.size).toBe(0);
  });

  test('a camera photo gets a readable name', async () => {
    await pickFile(services, SAMPLE_IMAGE, 'Camera');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Photo.png');
  });

  test('a second picker does not open while a file is being added', async () => {
    services.filePicker.readFile.mockReturnValueOnce(new Promise(() => {}));
    await pickFile(services);
    await pressButton('Photos');
    expect(screen.getByText('Adding your document')).toBeOnTheScreen();
    expect(services.filePicker.pickPhoto).not.toHaveBeenCalled();
  });

  test('a cancelled picker changes nothing', async () => {
    await pressButton('File');
    expect(screen.getByText('Nothing attached yet')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a denied camera leads to Settings', async () => {
    services.filePicker.requestCameraPermission.mockResolvedValueOnce(false);
    await pressButton('Camera');
    await pressButton('Open Settings');
    expect(services.openSettings).toHaveBeenCalled();
  });

  test('a camera that fails to start is reported', async () => {
    services.filePicker.takePhoto.mockRejectedValueOnce(new Error('Camera not available'));
    await pressButton('Camera');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t start the camera/);
  });

  test('a file over 25 MB is refused before it is read', async () => {
    await pickFile(services, { ...SAMPLE_PDF, byteCount: 26_214_401 });
    expect(screen.getByRole('alert')).toHaveTextContent(/larger than 25 MB/);
    expect(services.filePicker.readFile).not.toHaveBeenCalled();
  });

  test('an empty file is refused', async () => {
    await pickFile(services, { ...SAMPLE_PDF, bytes: new Uint8Array() });
    expect(screen.getByRole('alert')).toHaveTextContent(/is empty/);
  });

  test('a file that is neither an image nor a PDF is refused', async () => {
    await pickFile(services, { ...SAMPLE_PDF, mimeType: 'application/zip' });
    expect(screen.getByRole('alert')).toHaveTextContent(/can’t show this kind of file/);
  });

  test('an unreadable file is reported', async () => {
    services.filePicker.readFile.mockRejectedValueOnce(new Error('EIO'));
    await pickFile(services);
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t read this file/);
  });

  test('a full disk is reported', async () => {
    services.fileStore.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
    services.getAvailableDiskSpace.mockReturnValue(0);
    await pickFile(services);
    expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
  });

  test('a failed database write leaves no file', async () => {
    services.setDatabaseReadOnly(true);
    await pickFile(services);
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save this/);
    expect(services.storedBytesById.size).toBe(0);
  });

  test('a failed file write is reported and attaches nothing', async () => {
    services.fileStore.writeFile.mockRejectedValueOnce(new Error('EIO'));
    await pickFile(services);
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save this/);
    expect(screen.getByText('Nothing attached yet')).toBeOnTheScreen();
  });

  test('a key that cannot be stored is reported and leaves no file', async () => {
    services.keyStore.setKey.mockRejectedValueOnce(new Error('Keychain unavailable'));
    await pickFile(services);
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save this/);
    expect(services.storedBytesById.size).toBe(0);
  });

  test('a locked phone does not cause a new key', async () => {
    services.setPhoneLocked(true);
    await pickFile(services);
    expect(screen.getByRole('alert')).toHaveTextContent(/Unlock it/);
    expect(services.keyStore.setKey).not.toHaveBeenCalled();
  });
});

test.each([
  ['computed', 'C permit', undefined],
  ['already met', 'Clean record', eligibilityScenarios.readyToFile],
])('the question is skipped for a requirement that is %s', async (_state, name, scenario) => {
  await pickFile(await renderRequirement(name, scenario));
  await pressButton('Save');
  expect(screen.queryByText(MARK_MET_QUESTION)).toBeNull();
});

test('an expired document shows when it expired', async () => {
  await renderRequirement('Clean record', documentScenarios.evidence);
  expect(screen.getByText('Expired on 31 Dec 2026')).toBeOnTheScreen();
});
