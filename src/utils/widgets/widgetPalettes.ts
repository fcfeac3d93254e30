import type { ColorName } from '../theme/colors';

/** Theme colour names, which each renderer resolves for light or dark. */
export type WidgetPalette = Record<
  'background' | 'text' | 'textMuted' | 'accent' | 'track',
  ColorName
>;

const standard: WidgetPalette = {
  background: 'surface',
  text: 'text',
  textMuted: 'textMuted',
  accent: 'accent',
  track: 'fill',
};

export const WIDGET_PALETTES = {
  standard,
  info: { ...standard, accent: 'info' },
  success: { ...standard, accent: 'success' },
  hero: {
    background: 'hero',
    text: 'onHero',
    textMuted: 'onHero',
    accent: 'onHero',
    track: 'onHeroFaint',
  },
} satisfies Record<string, WidgetPalette>;
