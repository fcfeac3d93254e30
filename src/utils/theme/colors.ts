const WHITE = '#FFFFFF';
const INK = '#17181A';

export const lightColors = {
  background: '#F6F4F0',
  surface: WHITE,
  fill: '#ECE9E3',
  border: '#E4E0D9',
  text: INK,
  textMuted: '#63656B',
  hero: '#D0202A',
  heroFiled: '#22303F',
  onHero: WHITE,
  onHeroFaint: 'rgba(255, 255, 255, 0.3)',
  nextStep: '#FFC81E',
  /** Text on `nextStep` and on `onHero`, which are light in both schemes. */
  onBright: INK,
  accent: '#C81E28',
  accentSoft: '#FBE9E9',
  success: '#17703F',
  successSoft: '#E3F3E9',
  warning: '#8A5300',
  warningSoft: '#FDF0D5',
  info: '#2B5C9E',
  infoSoft: '#E6EEF9',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#101113',
  surface: '#1C1D21',
  fill: '#2A2C31',
  border: '#2E3036',
  text: '#F4F2EE',
  textMuted: '#A3A5AC',
  hero: '#A81821',
  accent: '#FF7A80',
  accentSoft: '#3A1A1D',
  success: '#6BD49A',
  successSoft: '#15301F',
  warning: '#F5C063',
  warningSoft: '#35290F',
  info: '#8DB8F2',
  infoSoft: '#182740',
};

/** Foreground and background pairs for tiles, chips and notices. */
export const TONES = {
  neutral: { foreground: 'text', background: 'fill' },
  muted: { foreground: 'textMuted', background: 'fill' },
  inverse: { foreground: 'background', background: 'text' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  info: { foreground: 'info', background: 'infoSoft' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
