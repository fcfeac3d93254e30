import type { TextStyle } from 'react-native';
import { moderateScale } from 'react-native-size-matters';
import { fontFamilies } from './fonts';

// 1 from a width of 390 pt upward, and about 0.91 at 320 pt.
const DISPLAY_SCALE = Math.min(1, moderateScale(0.95));

function defineDisplayStyle(
  fontSize: number,
  lineHeight: number,
  letterSpacing: number,
): TextStyle {
  return {
    fontFamily: fontFamilies.display,
    fontSize: Math.round(fontSize * DISPLAY_SCALE),
    lineHeight: Math.round(lineHeight * DISPLAY_SCALE),
    letterSpacing,
  };
}

const body = { fontSize: 16, lineHeight: 22 };
const secondary = { fontSize: 14, lineHeight: 19 };
const caption = { fontSize: 12, lineHeight: 16 };

export const typography = {
  figure: defineDisplayStyle(56, 58, -1.5),
  headline: defineDisplayStyle(40, 43, -0.8),
  title: defineDisplayStyle(32, 38, -0.6),
  subtitle: defineDisplayStyle(26, 32, -0.4),
  heading: defineDisplayStyle(20, 26, -0.2),
  body: { ...body, fontFamily: fontFamilies.regular },
  bodyMedium: { ...body, fontFamily: fontFamilies.medium },
  bodyStrong: { ...body, fontFamily: fontFamilies.semiBold },
  secondary: { ...secondary, fontFamily: fontFamilies.regular },
  secondaryStrong: { ...secondary, fontFamily: fontFamilies.semiBold },
  caption: { ...caption, fontFamily: fontFamilies.regular },
  captionStrong: { ...caption, fontFamily: fontFamilies.semiBold },
} satisfies Record<string, TextStyle>;

export type TextPreset = keyof typeof typography;

const DISPLAY_FONT_SCALE_LIMITS: Partial<Record<TextPreset, number>> = {
  figure: 1.3,
  headline: 1.3,
  title: 1.4,
  subtitle: 1.5,
};

/** Text follows the phone's size setting up to 200%. Display type, already large, grows less. */
export function getMaxFontScale(preset: TextPreset): number {
  return DISPLAY_FONT_SCALE_LIMITS[preset] ?? 2;
}
