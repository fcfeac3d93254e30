export const CHAPTERS = ['geography', 'history', 'politics', 'society'] as const;
export type Chapter = (typeof CHAPTERS)[number];
