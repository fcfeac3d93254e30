import type { Cipher } from '../../src/utils/services/fileServices';

const ALGORITHM = 'AES-GCM';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;

function importKey(encodedKey: string): Promise<CryptoKey> {
  const keyBytes = Uint8Array.from(atob(encodedKey), (character) => character.charCodeAt(0));
  return crypto.subtle.importKey('raw', keyBytes, ALGORITHM, false, ['encrypt', 'decrypt']);
}

export const previewCipher: Cipher = {
  async generateKey() {
    return btoa(String.fromCharCode(...crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT))));
  },
  async encryptBytes(plaintext, key) {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
    const ciphertext = await crypto.subtle.encrypt(
      { name: ALGORITHM, iv },
      await importKey(key),
      plaintext.slice(),
    );
    return new Uint8Array(await new Blob([iv, ciphertext]).arrayBuffer());
  },
  async decryptBytes(sealedBytes, key) {
    const plaintext = await crypto.subtle.decrypt(
      { name: ALGORITHM, iv: sealedBytes.slice(0, NONCE_BYTE_COUNT) },
      await importKey(key),
      sealedBytes.slice(NONCE_BYTE_COUNT),
    );
    return new Uint8Array(plaintext);
  },
};
