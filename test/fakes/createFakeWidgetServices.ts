export function createFakeWidgetServices() {
  let snapshotJson = 'null';
  let redrawWidgets;
  return {
    widgetPlatform: 'ios',
    yieldToUserInput: async () => {},
    saveWidgetSnapshot: jest.fn(async (snapshot) => {
      snapshotJson = JSON.stringify(snapshot);
      await redrawWidgets?.();
    }),
    loadWidgetSnapshot: jest.fn(async () => JSON.parse(snapshotJson)),
    setWidgetRedrawHandler(handler) {
      redrawWidgets = handler;
    },
  };
}
