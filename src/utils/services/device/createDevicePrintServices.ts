import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { FileContent } from '../fileServices';
import { A4_PAGE, type PrintServices } from '../printServices';

// Android's WebView otherwise follows the phone's text size.
const TEXT_ZOOM_PERCENT = 100;

async function readAssetAsBase64(assetModule: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`Asset "${name}" has no localUri`);
  return new File(localUri).base64();
}

async function printToFile(html: string, baseName: string): Promise<FileContent> {
  const { uri } = await printToFileAsync({ html, ...A4_PAGE, textZoom: TEXT_ZOOM_PERCENT });
  const file = new File(uri);
  try {
    return { name: `${baseName}.pdf`, mimeType: 'application/pdf', bytes: await file.bytes() };
  } finally {
    file.delete();
  }
}

export function createDevicePrintServices(): PrintServices {
  return { readAssetAsBase64, printToFile };
}
