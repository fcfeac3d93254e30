import type { IsoDate } from '../dates/isoDate';
import type { WidgetKind } from './widgetIdentifiers';
import type { WidgetPalette } from './widgetPalettes';

// targets/widgets/WidgetSnapshot.swift decodes these types.

export const SNAPSHOT_FUTURE_DAY_COUNT = 30;

export interface WidgetFigure {
  value: string;
  unit: string;
}

export interface WidgetStatistic {
  label: string;
  value: string;
}

/** What one widget shows on one day. It has a `figure`, a `headline` or both. */
export interface WidgetContent {
  title: string;
  /** Null while there is only one person. */
  personName: string | null;
  figure: WidgetFigure | null;
  /** Shown beside `figure` in the wide size. */
  statistics: WidgetStatistic[];
  headline: string | null;
  /** Shown below `headline`. */
  detail: string | null;
  /** One line for the lock screen. */
  summary: string;
  /** The filled fraction, from 0 to 1, of each segment of the bar. Empty for no bar. */
  progressSegments: number[];
  palette: WidgetPalette;
  isPrivate: boolean;
  /** The deep link that a tap opens. */
  url: string;
}

export interface WidgetDay extends Record<WidgetKind, WidgetContent> {
  date: IsoDate;
}

export interface WidgetSnapshot {
  /** Today, followed by `SNAPSHOT_FUTURE_DAY_COUNT` days. */
  days: WidgetDay[];
}
