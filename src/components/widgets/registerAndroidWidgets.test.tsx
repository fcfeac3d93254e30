import { AppRegistry, NativeModules } from 'react-native';
import { buildTrip } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildWidgetState, NEWS_ITEM } from '../../../test/widgetBuilders';
import { buildWidgetSnapshot } from '../../utils/widgets/buildWidgetSnapshot';
import { registerAndroidWidgets } from './registerAndroidWidgets';

// The real library over a fake native module, which the library looks up at import and on Android only.
jest.mock('react-native-android-widget', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.AndroidWidget = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };
  return jest.requireActual('react-native-android-widget');
});

const { drawWidgetById, getWidgetInfo } = NativeModules.AndroidWidget;
const WIDGET_INFO = { widgetName: 'ResidenceWidget', widgetId: 7, width: 160, height: 160 };
const SNAPSHOT = buildWidgetSnapshot(
  buildWidgetState({ trips: [buildTrip('2026-03-01', '2026-03-20')], newsItems: [NEWS_ITEM] }),
);
const OPEN_APP_TEXTS = ['Residence so far', 'Open Passweg', 'This widget then shows the latest.'];

let services;

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  getWidgetInfo.mockResolvedValue([]);
  services = { ...(await createFakeServices()), widgetPlatform: 'android' };
  await services.saveWidgetSnapshot(SNAPSHOT);
  registerAndroidWidgets(services);
});

/** Runs the headless task, and returns the light and dark trees that reach the native module. */
async function runTask(overrides = {}) {
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  await getTask()({ ...WIDGET_INFO, widgetAction: 'WIDGET_UPDATE', ...overrides });
  return drawWidgetById.mock.lastCall?.[0];
}

function listProps(tree) {
  return [tree.props, ...tree.children.flatMap(listProps)];
}

function listTexts({ light }) {
  return listProps(light).flatMap(({ text }) => text?.replaceAll('\u00a0', ' ') ?? []);
}

test.each([
  ['ResidenceWidget', ['Residence so far', '1,441', 'of 3,650 days']],
  ['LongestAbsenceWidget', ['Longest abroad', '20', 'days · limit 183']],
  ['DailyQuestionsWidget', ['Today’s five', '5', 'questions left']],
  ['NewsWidget', ['Newest story', 'A new rule for permits', 'The Local · 8 Jan 2027']],
])('%s draws today’s content', async (widgetName, expected) => {
  expect(listTexts(await runTask({ widgetName }))).toEqual(expected);
});

test.each(['WIDGET_ADDED', 'WIDGET_RESIZED'])('%s draws the widget', async (widgetAction) => {
  expect(listTexts(await runTask({ widgetAction }))).toContain('1,441');
});

test('a deleted widget is not drawn', async () => {
  expect(await runTask({ widgetAction: 'WIDGET_DELETED' })).toBeUndefined();
});

test('the wide residence widget adds its statistics', async () => {
  const texts = listTexts(await runTask({ width: 330 }));
  expect(texts.slice(3)).toEqual(['Ordinary route', '3 yr 11 mo', 'Last 5 years', '1,441 / 1,095']);
});

test('the wide daily widget quotes the question', async () => {
  const { light } = await runTask({ widgetName: 'DailyQuestionsWidget', width: 330 });
  expect(listProps(light).map(({ text }) => text)).toContain(
    SNAPSHOT.days[0].dailyQuestions.headline,
  );
});

test('the bar is divided by integer weights', async () => {
  const { light } = await runTask();
  expect(listProps(light).slice(-2)).toMatchObject([{ weight: 394 }, { weight: 606 }]);
});

test('each scheme has its theme colour', async () => {
  const { light, dark } = await runTask();
  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(['#D0202A', '#A81821']);
});

test('a tap opens the deep link', async () => {
  expect((await runTask()).light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'passweg://residence' },
  });
});

test('the widget has a label for screen readers', async () => {
  const { light } = await runTask();
  expect(light.props.accessibilityLabel).toBe('Residence so far, 1,441 of 3,650 days');
});

test('the count advances after midnight without the app', async () => {
  services.setNow(new Date(2027, 0, 10, 0, 1));
  expect(listTexts(await runTask())).toContain('1,442');
});

test('after the snapshot’s last day, the widget asks to open the app', async () => {
  services.setNow(new Date(2027, 1, 9, 0, 1));
  expect(listTexts(await runTask())).toEqual(OPEN_APP_TEXTS);
});

test('with an unreadable snapshot, the widget asks to open the app', async () => {
  services.loadWidgetSnapshot.mockRejectedValue(new SyntaxError('Unexpected end of JSON input'));
  expect(listTexts(await runTask())).toEqual(OPEN_APP_TEXTS);
});

test('clearing the snapshot removes the figures from the home screen', async () => {
  getWidgetInfo.mockResolvedValueOnce([WIDGET_INFO]);
  await services.saveWidgetSnapshot(null);
  await jest.advanceTimersByTimeAsync(0);
  expect(listTexts(drawWidgetById.mock.lastCall[0])).toEqual(OPEN_APP_TEXTS);
});

test('iOS registers no task', () => {
  AppRegistry.registerHeadlessTask.mockClear();
  registerAndroidWidgets({ ...services, widgetPlatform: 'ios' });
  expect(AppRegistry.registerHeadlessTask).not.toHaveBeenCalled();
});
