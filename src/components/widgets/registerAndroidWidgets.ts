import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import { getToday } from '../../utils/dates/localDate';
import type { Services } from '../../utils/services/services';
import { getWidgetContent } from '../../utils/widgets/widgetContent';
import {
  ANDROID_WIDGET_NAMES,
  WIDGET_KINDS,
  type WidgetKind,
} from '../../utils/widgets/widgetIdentifiers';
import { renderAndroidWidget } from './android/AndroidWidget';

/** An unreadable snapshot gives the request to open the app, so that no earlier figure remains. */
async function renderSavedWidget(services: Services, kind: WidgetKind, info: WidgetInfo) {
  const today = getToday(services.getNow());
  try {
    const snapshot = await services.loadWidgetSnapshot();
    return renderAndroidWidget(getWidgetContent(snapshot, kind, today), info);
  } catch (error) {
    services.logError(error);
    return renderAndroidWidget(getWidgetContent(null, kind, today), info);
  }
}

async function handleWidgetTask(services: Services, task: WidgetTaskHandlerProps): Promise<void> {
  const { widgetAction, widgetInfo, renderWidget } = task;
  const kind = WIDGET_KINDS.find(
    (candidate) => ANDROID_WIDGET_NAMES[candidate] === widgetInfo.widgetName,
  );
  if (!kind || widgetAction === 'WIDGET_DELETED') return;
  renderWidget(await renderSavedWidget(services, kind, widgetInfo));
}

async function redrawWidgets(services: Services): Promise<void> {
  await Promise.all(
    WIDGET_KINDS.map((kind) =>
      requestWidgetUpdate({
        widgetName: ANDROID_WIDGET_NAMES[kind],
        renderWidget: (info) => renderSavedWidget(services, kind, info),
      }),
    ),
  );
}

/** Draws the widgets when Android asks for them, and after each saved snapshot. */
export function registerAndroidWidgets(services: Services): void {
  if (services.widgetPlatform !== 'android') return;
  registerWidgetTaskHandler((task) => handleWidgetTask(services, task));
  services.setWidgetRedrawHandler(() => redrawWidgets(services));
}
