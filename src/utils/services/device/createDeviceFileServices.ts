import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import type { FileServices } from '../fileServices';
import { deviceCipher, deviceKeyStore } from './deviceEncryption';
import { deviceFilePicker } from './deviceFilePicker';
import { deviceFileStore, deviceTemporaryFiles } from './deviceFileSystem';

export function createDeviceFileServices(): FileServices {
  return {
    keyStore: deviceKeyStore,
    cipher: deviceCipher,
    fileStore: deviceFileStore,
    temporaryFiles: deviceTemporaryFiles,
    filePicker: deviceFilePicker,
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    getAvailableDiskSpace: () => Paths.availableDiskSpace,
    openSettings: () => Linking.openSettings(),
  };
}
