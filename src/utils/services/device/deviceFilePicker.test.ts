import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { deviceFilePicker } from './deviceFilePicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 2048 })) }));

const CANCELLED_RESULT = { canceled: true, assets: null };

test('the document picker makes no cache copy', async () => {
  getDocumentAsync.mockResolvedValueOnce(CANCELLED_RESULT);
  await deviceFilePicker.pickFile(['text/csv']);
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: ['text/csv'],
    copyToCacheDirectory: false,
  });
});

test('a picked document keeps its name, type and size', async () => {
  const file = { uri: 'content://documents/1', name: 'Extract.pdf', mimeType: 'application/pdf' };
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ ...file, size: 512 }] });
  expect(await deviceFilePicker.pickFile(['application/pdf'])).toEqual({ ...file, byteCount: 512 });
});

test('a photo without a reported size is measured', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/1.jpg' }] });
  expect(await deviceFilePicker.pickPhoto()).toMatchObject({ byteCount: 2048 });
});

test('a cancelled camera resolves to null', async () => {
  launchCameraAsync.mockResolvedValueOnce(CANCELLED_RESULT);
  expect(await deviceFilePicker.takePhoto()).toBeNull();
});

test('a denied camera permission resolves to false', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await deviceFilePicker.requestCameraPermission()).toBe(false);
});
