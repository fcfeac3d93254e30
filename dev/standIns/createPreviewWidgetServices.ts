import type { WidgetServices } from '../../src/utils/services/widgetServices';

export function createPreviewWidgetServices(): WidgetServices {
  return {};
}
