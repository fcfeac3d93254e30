import type { FileServices } from '../../src/utils/services/fileServices';

export function createPreviewFileServices(): FileServices {
  return {};
}
