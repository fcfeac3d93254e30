import { fontFamilies } from '../../utils/theme/fonts';

// targets/widgets/WidgetTheme.swift repeats these sizes.
export const WIDGET_TYPOGRAPHY = {
  title: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  statistic: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 18 },
  smallFigure: { fontFamily: fontFamilies.display, fontSize: 38, lineHeight: 42 },
  wideFigure: { fontFamily: fontFamilies.display, fontSize: 48, lineHeight: 52 },
  smallHeadline: { fontFamily: fontFamilies.display, fontSize: 15, lineHeight: 18 },
  wideHeadline: { fontFamily: fontFamilies.display, fontSize: 18, lineHeight: 22 },
};

export type WidgetTextPreset = keyof typeof WIDGET_TYPOGRAPHY;

export const WIDGET_BAR_HEIGHT = 6;
