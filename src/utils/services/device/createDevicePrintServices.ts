import type { PrintServices } from '../printServices';

export function createDevicePrintServices(): PrintServices {
  return {};
}
