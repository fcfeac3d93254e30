/** Implements `PrintServices`. The bytes of a printed file are its HTML. */
export function createFakePrintServices() {
  return {
    readAssetAsBase64: jest.fn(async () => 'AQID'),
    printToFile: jest.fn(async (html, baseName) => ({
      name: `${baseName}.pdf`,
      mimeType: 'application/pdf',
      bytes: new TextEncoder().encode(html),
    })),
  };
}
