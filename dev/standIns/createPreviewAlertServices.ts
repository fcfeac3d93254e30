import type { AlertServices } from '../../src/utils/services/alertServices';

export function createPreviewAlertServices(): AlertServices {
  return {};
}
