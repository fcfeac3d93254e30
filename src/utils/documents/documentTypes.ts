export const PDF_MIME_TYPE = 'application/pdf';

/** The preferred extension comes first. */
const EXTENSIONS_BY_MIME_TYPE: Record<string, string[]> = {
  [PDF_MIME_TYPE]: ['.pdf'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'image/heic': ['.heic'],
  'image/heif': ['.heif', '.heic'],
  'image/webp': ['.webp'],
};

export const DOCUMENT_MIME_TYPES = Object.keys(EXTENSIONS_BY_MIME_TYPE);

/** Other apps recognise a shared file by its extension, which renaming may have removed. */
export function ensureFileExtension(name: string, mimeType: string): string {
  const extensions = EXTENSIONS_BY_MIME_TYPE[mimeType] ?? [];
  const hasExtension = extensions.some((extension) => name.toLowerCase().endsWith(extension));
  return hasExtension ? name : `${name}${extensions[0] ?? ''}`;
}
