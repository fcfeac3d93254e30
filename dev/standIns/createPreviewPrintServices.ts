import type { PrintServices } from '../../src/utils/services/printServices';

export function createPreviewPrintServices(): PrintServices {
  return {};
}
