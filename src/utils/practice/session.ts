import type { Chapter } from './question';

export type SessionSource =
  { kind: 'daily' } | { kind: 'mistakes' } | { kind: 'drill'; chapter: Chapter };
