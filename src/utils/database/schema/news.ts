import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const newsItems = sqliteTable('news_items', {
  guid: text().primaryKey(),
  title: text().notNull(),
  url: text().notNull(),
  publishedAt: text().notNull(),
  isPaywalled: integer({ mode: 'boolean' }).notNull(),
});

/** At most one row: the last successful refresh. */
export const newsRefresh = sqliteTable('news_refresh', {
  updatedAt: text().primaryKey(),
});
