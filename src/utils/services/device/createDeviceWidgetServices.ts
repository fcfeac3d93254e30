import type { WidgetServices } from '../widgetServices';

export function createDeviceWidgetServices(): WidgetServices {
  return {};
}
