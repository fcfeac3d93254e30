export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 12, button: 16, card: 20, hero: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 56;

/** Keeps lines readable on tablets and foldables. */
export const MAX_CONTENT_WIDTH = 640;
