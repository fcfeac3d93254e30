import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { definePersonIdColumn } from './people';

/** Every answer ever given. Practice appends to it and never reads it. */
export const answers = sqliteTable('answers', {
  id: text().primaryKey(),
  personId: definePersonIdColumn(),
  questionId: text().notNull(),
  isCorrect: integer({ mode: 'boolean' }).notNull(),
  answeredAt: text().notNull(),
});

/** Written with each answer, so that loading does not depend on the size of `answers`. */
export const questionProgress = sqliteTable(
  'question_progress',
  {
    personId: definePersonIdColumn(),
    questionId: text().notNull(),
    lastAnsweredAt: text().notNull(),
    consecutiveCorrectCount: integer().notNull(),
    isInMistakesDeck: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.personId, table.questionId] })],
);

/** The daily set of the last day on which each person answered a question. */
export const dailyQuestions = sqliteTable(
  'daily_questions',
  {
    personId: definePersonIdColumn(),
    position: integer().notNull(),
    date: text().notNull(),
    questionId: text().notNull(),
    isCorrect: integer({ mode: 'boolean' }),
  },
  (table) => [primaryKey({ columns: [table.personId, table.position] })],
);
