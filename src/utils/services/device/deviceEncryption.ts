import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
} from 'expo-crypto';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { Cipher, KeyStore } from '../fileServices';

const KEY_NAME = 'fileEncryptionKey';
const KEY_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceKeyStore: KeyStore = {
  getKey: () => getItemAsync(KEY_NAME, KEY_OPTIONS),
  setKey: (key) => setItemAsync(KEY_NAME, key, KEY_OPTIONS),
  deleteKey: () => deleteItemAsync(KEY_NAME, KEY_OPTIONS),
};

export const deviceCipher: Cipher = {
  async generateKey() {
    const key = await AESEncryptionKey.generate(AESKeySize.AES256);
    return key.encoded('base64');
  },
  async encryptBytes(plaintext, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    const sealedData = await aesEncryptAsync(plaintext, key);
    return sealedData.combined();
  },
  async decryptBytes(sealedBytes, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    return aesDecryptAsync(AESSealedData.fromCombined(sealedBytes), key);
  },
};
