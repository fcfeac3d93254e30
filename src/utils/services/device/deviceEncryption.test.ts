import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey } from 'expo-crypto';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { deviceCipher, deviceKeyStore } from './deviceEncryption';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  AESKeySize: { AES256: 256 },
  AESEncryptionKey: {
    generate: jest.fn(async () => ({ encoded: async (encoding) => `${encoding} key` })),
    import: async (encodedKey, encoding) => ({ encodedKey, encoding }),
  },
  AESSealedData: { fromCombined: (combinedBytes) => ({ combinedBytes }) },
  aesEncryptAsync: jest.fn(),
  aesDecryptAsync: jest.fn(),
}));

const PLAINTEXT = Uint8Array.of(1);
const SEALED_BYTES = Uint8Array.of(2);
const IMPORTED_KEY = { encodedKey: 'key', encoding: 'base64' };

test('the key is stored for this device only, readable after the first unlock', async () => {
  await deviceKeyStore.setKey('key');
  expect(setItemAsync).toHaveBeenCalledWith('fileEncryptionKey', 'key', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('a keychain failure is not reported as an absent key', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(deviceKeyStore.getKey()).rejects.toThrow('User interaction is not allowed');
});

test('a new key is 256 bits in base64', async () => {
  expect(await deviceCipher.generateKey()).toBe('base64 key');
  expect(AESEncryptionKey.generate).toHaveBeenCalledWith(256);
});

test('encryption leaves the nonce to expo-crypto and returns the combined bytes', async () => {
  aesEncryptAsync.mockResolvedValueOnce({ combined: async () => SEALED_BYTES });
  expect(await deviceCipher.encryptBytes(PLAINTEXT, 'key')).toBe(SEALED_BYTES);
  expect(aesEncryptAsync).toHaveBeenCalledWith(PLAINTEXT, IMPORTED_KEY);
});

test('decryption reads the combined bytes', async () => {
  await deviceCipher.decryptBytes(SEALED_BYTES, 'key');
  expect(aesDecryptAsync).toHaveBeenCalledWith({ combinedBytes: SEALED_BYTES }, IMPORTED_KEY);
});
