import type { WidgetSnapshot } from '../widgets/widgetSnapshot';

export interface WidgetServices {
  widgetPlatform: 'ios' | 'android';
  /** Resolves after pending input events, or at once while the app is in the background. */
  yieldToUserInput: () => Promise<void>;
  /** Stores `snapshot` where the widgets read it, and redraws them. Null removes it. */
  saveWidgetSnapshot: (snapshot: WidgetSnapshot | null) => Promise<void>;
  loadWidgetSnapshot: () => Promise<WidgetSnapshot | null>;
  /** Sets the function that redraws after each save on Android, where JavaScript draws widgets. */
  setWidgetRedrawHandler: (handler: () => Promise<void>) => void;
}
