export type WidgetServices = object;
