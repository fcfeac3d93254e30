import { buildProfile, TODAY } from './builders';

export const NEWS_ITEM = {
  guid: 'story-1',
  title: 'A new rule for permits',
  url: 'https://example.com/story-1',
  publishedAt: new Date(2027, 0, 8, 12).toISOString(),
  isPaywalled: false,
};

/** The part of `AppState` that a widget snapshot reads. By default, the person of `buildProfile`. */
export function buildWidgetState({ person: personOverrides = {}, ...overrides } = {}) {
  const { person, permits } = buildProfile({ person: personOverrides });
  return {
    people: [person],
    permits,
    trips: [],
    requirementMarks: [],
    documents: [],
    letters: [],
    dismissedSteps: [],
    progressByPerson: new Map(),
    dailyQuestions: [],
    newsItems: [],
    selectedPersonId: null,
    isTranslationVisible: true,
    today: TODAY,
    ...overrides,
  };
}
