import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { protectedDirectoryModule } from '../../../../modules/protected-directory';
import { createDeviceFileServices } from './createDeviceFileServices';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../../../modules/protected-directory', () => ({
  protectedDirectoryModule: {
    protectDirectory: jest.fn(),
    getPickerInboxUri: () => 'file:///container/Inbox/',
  },
}));

const BYTES = Uint8Array.of(1, 2, 3);
const CONTENT = { name: 'Extract.pdf', mimeType: 'application/pdf', bytes: BYTES };

// expo-file-system runs on the in-memory mock that it ships.
const { fileStore, temporaryFiles, shareFile } = createDeviceFileServices();

test('the store directory is protected before a file is written to it', async () => {
  const file = new File(Paths.document, 'evidence', 'file-1');
  const protectionCalls = [];
  protectedDirectoryModule.protectDirectory.mockImplementationOnce((uri) =>
    protectionCalls.push({ uri, hasFile: file.exists }),
  );
  await fileStore.writeFile('file-1', BYTES);
  expect(protectionCalls).toEqual([{ uri: file.parentDirectory.uri, hasFile: false }]);
});

test('a stored file is read back', async () => {
  await fileStore.writeFile('file-2', BYTES);
  expect(await fileStore.readFile('file-2')).toEqual(BYTES);
});

test('a stored file is listed until it is deleted', async () => {
  await fileStore.writeFile('file-3', BYTES);
  expect(await fileStore.listFileIds()).toContain('file-3');
  await fileStore.deleteFile('file-3');
  expect(await fileStore.listFileIds()).not.toContain('file-3');
});

test('a temporary file is deleted by its URI', async () => {
  const uri = await temporaryFiles.writeFile(CONTENT);
  await temporaryFiles.deleteFile(uri);
  expect(new File(uri).exists).toBe(false);
});

test('an Android original is never deleted', async () => {
  const original = new File('content://provider/documents/1');
  original.create({ intermediates: true });
  await temporaryFiles.deleteFile(original.uri);
  expect(original.exists).toBe(true);
});

test.each([
  ['a shared copy', [Paths.cache, 'temporary', 'uuid']],
  ['the image picker’s copy', [Paths.cache, 'ImagePicker']],
  ['the iOS document picker’s copy', ['file:///container/Inbox']],
])('deleteAllFiles deletes %s', async (_description, directorySegments) => {
  const file = new File(...directorySegments, 'copy.jpg');
  file.create({ intermediates: true });
  await temporaryFiles.deleteAllFiles();
  expect(file.exists).toBe(false);
});

test('a file is shared with its MIME type', async () => {
  await shareFile('file:///cache/Extract.pdf', 'application/pdf');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Extract.pdf', {
    mimeType: 'application/pdf',
  });
});
