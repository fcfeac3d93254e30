import type { FileContent } from './fileServices';

/** In points. */
export const A4_PAGE = {
  width: 595,
  height: 842,
  margins: { top: 48, right: 48, bottom: 56, left: 56 },
};

export interface PrintServices {
  /** `assetModule` is the value that importing a bundled file gives. */
  readAssetAsBase64: (assetModule: number) => Promise<string>;
  /** Lays `html` out on `A4_PAGE`. The file's name is `baseName` and an extension. */
  printToFile: (html: string, baseName: string) => Promise<FileContent>;
}
