import { fireEvent, screen } from '@testing-library/react-native';
import { documentScenarios } from '../../../dev/scenarios/documentScenarios';
import { SAMPLE_IMAGE, SAMPLE_PDF } from '../../../dev/scenarios/sampleFiles';
import { renderRequirement } from '../../../test/documentActions';
import { restartApp } from '../../../test/renderApp';
import { enterText, pressButton } from '../../../test/userActions';

let services;

beforeEach(async () => {
  services = await renderRequirement('Writing, A2', documentScenarios.evidence);
});

async function renamePdf(name) {
  await pressButton(SAMPLE_PDF.name);
  await pressButton('Edit');
  await enterText('Name', name);
  await pressButton('Save');
}

test('a PDF is shown decrypted', async () => {
  await pressButton(SAMPLE_PDF.name);
  const { uri } = screen.getByLabelText('PDF view').props;
  expect(services.temporaryFilesByUri.get(uri).bytes).toEqual(SAMPLE_PDF.bytes);
});

test('an image is shown decrypted', async () => {
  await pressButton(SAMPLE_IMAGE.name);
  const { uri } = screen.getByLabelText(SAMPLE_IMAGE.name).props.source;
  expect(services.temporaryFilesByUri.get(uri).bytes).toEqual(SAMPLE_IMAGE.bytes);
});

test('the plaintext copy is deleted after viewing', async () => {
  await pressButton(SAMPLE_PDF.name);
  await pressButton('Back');
  expect(services.temporaryFilesByUri.size).toBe(0);
});

test('a renamed document is shared under a valid file name', async () => {
  await renamePdf('Level A2/B1');
  await pressButton('Share');
  const [uri] = services.shareFile.mock.lastCall;
  expect(services.temporaryFilesByUri.get(uri)).toEqual({ ...SAMPLE_PDF, name: 'Level A2-B1.pdf' });
});

test('a shared copy stays until the next launch', async () => {
  await pressButton(SAMPLE_PDF.name);
  await pressButton('Share');
  await pressButton('Back');
  expect(services.temporaryFilesByUri.size).toBe(1);
  await restartApp(services);
  expect(services.temporaryFilesByUri.size).toBe(0);
});

test('a failure to share is reported', async () => {
  services.shareFile.mockRejectedValueOnce(new Error('No activity found'));
  await pressButton(SAMPLE_PDF.name);
  await pressButton('Share');
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t share/);
});

test('a blank name is refused', async () => {
  await renamePdf('  ');
  expect(screen.getByText('Give this document a name.')).toBeOnTheScreen();
});

test('the expiry can be removed', async () => {
  await pressButton(SAMPLE_IMAGE.name);
  await pressButton('Edit');
  await pressButton('Clear Valid until');
  await pressButton('Save');
  expect(screen.getByText('Added 2 Nov 2026 · no expiry')).toBeOnTheScreen();
});

test('deleting a document deletes its file and no other', async () => {
  const [, ...otherFileIds] = services.storedBytesById.keys();
  await pressButton(SAMPLE_PDF.name);
  await pressButton('Edit');
  await pressButton('Delete document');
  await pressButton('Delete document');
  expect([...services.storedBytesById.keys()]).toEqual(otherFileIds);
});

test('an altered file is reported', async () => {
  for (const bytes of services.storedBytesById.values()) bytes[20] ^= 1;
  await pressButton(SAMPLE_PDF.name);
  expect(screen.getByText(/changed or damaged/)).toBeOnTheScreen();
});

test('a missing key is reported', async () => {
  await services.keyStore.deleteKey();
  await pressButton(SAMPLE_PDF.name);
  expect(screen.getByText(/key to this file is no longer/)).toBeOnTheScreen();
});

test('a document opens once the phone is unlocked', async () => {
  services.setPhoneLocked(true);
  await pressButton(SAMPLE_PDF.name);
  services.setPhoneLocked(false);
  await pressButton('Try again');
  expect(screen.getByLabelText('PDF view')).toBeOnTheScreen();
});

test('a PDF that fails to render is reported', async () => {
  await pressButton(SAMPLE_PDF.name);
  fireEvent(screen.getByLabelText('PDF view'), 'error');
  expect(screen.getByText(/may have a password/)).toBeOnTheScreen();
});
