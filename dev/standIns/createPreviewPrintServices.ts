import { Asset } from 'expo-asset';
import type { FileContent } from '../../src/utils/services/fileServices';
import { A4_PAGE, type PrintServices } from '../../src/utils/services/printServices';

const CONTENT_WIDTH = A4_PAGE.width - A4_PAGE.margins.left - A4_PAGE.margins.right;
const SCREEN_STYLE = `<style>@media screen { body { width: ${CONTENT_WIDTH}pt; margin: ${A4_PAGE.margins.top}pt auto; } }</style>`;

async function readAssetAsBase64(assetModule: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** A page cannot write a PDF, so this gives the HTML file, which the browser prints to A4. */
async function printToFile(html: string, baseName: string): Promise<FileContent> {
  const bytes = new TextEncoder().encode(html.replace('</head>', `${SCREEN_STYLE}</head>`));
  return { name: `${baseName}.html`, mimeType: 'text/html', bytes };
}

export function createPreviewPrintServices(): PrintServices {
  return { readAssetAsBase64, printToFile };
}
