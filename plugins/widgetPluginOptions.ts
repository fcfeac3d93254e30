import type { ResourcePath, WithAndroidWidgetsParams } from 'react-native-android-widget';
import { widgets as widgetText } from '../src/utils/i18n/en/widgets';
import { darkColors, lightColors } from '../src/utils/theme/colors';
import {
  ANDROID_WIDGET_NAMES,
  WIDGET_KINDS,
  type WidgetKind,
} from '../src/utils/widgets/widgetIdentifiers';
import { WIDGET_PALETTES } from '../src/utils/widgets/widgetPalettes';

// The shortest period that Android allows.
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const FONT_PATHS: ResourcePath[] = [
  './node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  './node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  './node_modules/@expo-google-fonts/inter-tight/700Bold/InterTight_700Bold.ttf',
];

/** Android's picker offers these in the wide size, and the others in the small size. */
export const INITIALLY_WIDE_KINDS: WidgetKind[] = ['dailyQuestions', 'news'];

export const androidWidgetOptions: WithAndroidWidgetsParams = {
  fonts: FONT_PATHS,
  widgets: WIDGET_KINDS.map((kind) => ({
    name: ANDROID_WIDGET_NAMES[kind],
    label: widgetText[kind].name,
    description: widgetText[kind].description,
    previewImage: `./assets/images/widget-previews/${kind}.png`,
    minWidth: INITIALLY_WIDE_KINDS.includes(kind) ? '250dp' : '130dp',
    minHeight: '130dp',
    targetCellWidth: INITIALLY_WIDE_KINDS.includes(kind) ? 4 : 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  })),
};

const colorNames = new Set(
  Object.values(WIDGET_PALETTES).flatMap((palette) => Object.values(palette)),
);

export const iosWidgetResources = {
  fonts: FONT_PATHS,
  colors: [...colorNames].map((name) => ({
    name,
    light: lightColors[name],
    dark: darkColors[name],
  })),
  strings: {
    'openApp.headline': widgetText.openApp.headline,
    'openApp.detail': widgetText.openApp.detail,
    ...Object.fromEntries(
      WIDGET_KINDS.flatMap((kind) => [
        [`${kind}.name`, widgetText[kind].name],
        [`${kind}.description`, widgetText[kind].description],
      ]),
    ),
  },
};
