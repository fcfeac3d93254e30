import type { NewsServices } from '../newsServices';

export function createDeviceNewsServices(): NewsServices {
  return {};
}
