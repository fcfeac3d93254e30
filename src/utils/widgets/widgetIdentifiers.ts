// app.config.ts reads this file too, so it imports nothing.

export const WIDGET_KINDS = ['residence', 'longestAbsence', 'dailyQuestions', 'news'] as const;

export type WidgetKind = (typeof WIDGET_KINDS)[number];

/** The receivers' class names. Renaming one removes that widget from users' home screens. */
export const ANDROID_WIDGET_NAMES: Record<WidgetKind, string> = {
  residence: 'ResidenceWidget',
  longestAbsence: 'LongestAbsenceWidget',
  dailyQuestions: 'DailyQuestionsWidget',
  news: 'NewsWidget',
};

// targets/widgets/WidgetSnapshot.swift repeats these two values.
export const APP_GROUP_ID = 'group.ch.passweg.app';
export const SNAPSHOT_STORAGE_KEY = 'widgetSnapshot';
