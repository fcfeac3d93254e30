import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { createDevicePrintServices } from './createDevicePrintServices';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

const { printToFile, readAssetAsBase64 } = createDevicePrintServices();
let file;

beforeEach(() => {
  file = new File(Paths.cache, 'output');
  file.write(BYTES);
  printToFileAsync.mockResolvedValue({ uri: file.uri });
});

test('the page is A4 with margins, whatever the phone’s text size', async () => {
  await printToFile('<p>Text</p>', 'Statement');
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Text</p>',
    width: 595,
    height: 842,
    margins: { top: 48, right: 48, bottom: 56, left: 56 },
    textZoom: 100,
  });
});

test('the result is the printed PDF under the given name', async () => {
  expect(await printToFile('', 'Statement')).toEqual({
    name: 'Statement.pdf',
    mimeType: 'application/pdf',
    bytes: BYTES,
  });
});

test('expo-print’s own copy is deleted', async () => {
  await printToFile('', 'Statement');
  expect(file.exists).toBe(false);
});

test('an asset is read from its local copy', async () => {
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: file.uri }) });
  expect(await readAssetAsBase64(7)).toBe('AQID');
});
