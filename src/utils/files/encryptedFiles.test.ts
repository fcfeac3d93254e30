import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { readEncryptedFile, writeEncryptedFile } from './encryptedFiles';

const PLAINTEXT = new TextEncoder().encode('Certificate of written German, level A2');

let services;
let storedBytes;

beforeEach(async () => {
  services = await createFakeServices();
  await writeEncryptedFile(services, 'file-1', PLAINTEXT, jest.fn());
  storedBytes = services.storedBytesById.get('file-1');
});

test('the stored bytes are ciphertext', () => {
  expect(Buffer.from(storedBytes).includes('Certificate')).toBe(false);
});

test('the stored bytes decrypt to the original', async () => {
  expect([...(await readEncryptedFile(services, 'file-1'))]).toEqual([...PLAINTEXT]);
});

test.each([
  ['nonce', 0],
  ['ciphertext', 12],
  ['tag', 12 + PLAINTEXT.length],
])('one altered bit in the %s is detected', async (_part, index) => {
  storedBytes[index] ^= 1;
  await expect(readEncryptedFile(services, 'file-1')).rejects.toMatchObject({ reason: 'altered' });
});

test('a second file reuses the key', async () => {
  await writeEncryptedFile(services, 'file-2', PLAINTEXT, jest.fn());
  expect(services.keyStore.setKey).toHaveBeenCalledTimes(1);
});

test('reading never creates a key', async () => {
  await services.keyStore.deleteKey();
  await expect(readEncryptedFile(services, 'file-1')).rejects.toThrow();
  expect(await services.keyStore.getKey()).toBeNull();
});
