import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Real AES-GCM in expo-crypto's layout. Unlike WebCrypto, it settles under fake timers. */
export const nodeCipher = {
  generateKey: async () => randomBytes(32).toString('base64'),
  async encryptBytes(plaintext, key) {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce);
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return new Uint8Array(Buffer.concat(parts));
  },
  async decryptBytes(sealedBytes, key) {
    const nonce = sealedBytes.subarray(0, NONCE_BYTE_COUNT);
    const ciphertext = sealedBytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
    const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce);
    decipher.setAuthTag(sealedBytes.subarray(-TAG_BYTE_COUNT));
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },
};
