import type { NewsServices } from '../../src/utils/services/newsServices';

export function createPreviewNewsServices(): NewsServices {
  return {};
}
