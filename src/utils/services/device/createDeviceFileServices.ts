import type { FileServices } from '../fileServices';

export function createDeviceFileServices(): FileServices {
  return {};
}
