import type { WidgetServices } from '../../src/utils/services/widgetServices';
import type { WidgetSnapshot } from '../../src/utils/widgets/widgetSnapshot';
import { previewOptions } from '../previewOptions';

/** Keeps the snapshot in memory. `?widgets=android` shows Android's instructions. */
export function createPreviewWidgetServices(): WidgetServices {
  const isAndroid = previewOptions.get('widgets') === 'android';
  let savedSnapshot: WidgetSnapshot | null = null;
  return {
    widgetPlatform: isAndroid ? 'android' : 'ios',
    yieldToUserInput: () => new Promise((resolve) => setTimeout(resolve, 0)),
    async saveWidgetSnapshot(snapshot) {
      savedSnapshot = snapshot;
    },
    loadWidgetSnapshot: async () => savedSnapshot,
    setWidgetRedrawHandler() {},
  };
}
