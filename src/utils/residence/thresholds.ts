/** The five years before filing, SCA 9(1)(b). */
export const RECENT_WINDOW_DAYS = 1826;

export interface Thresholds {
  totalDays: number;
  /** Applies to `recentDays` and to `longestRecentResidenceDays`. */
  recentDays: number;
  undoubledDays: number;
}

// SCA 9: ten years in total, three of the last five, and six actual years.
export const ORDINARY_REQUIRED_YEARS = 10;
export const ORDINARY_THRESHOLDS: Thresholds = {
  totalDays: 3650,
  recentDays: 1095,
  undoubledDays: 2190,
};

/** The most days that three and six calendar years can have. */
export const WHOLE_YEAR_THRESHOLDS = { recentDays: 1096, undoubledDays: 2192 };

// SCA 21(1)(b): five years in total, including the year before filing.
export const SIMPLIFIED_REQUIRED_YEARS = 5;
export const SIMPLIFIED_REQUIRED_DAYS = 1826;
export const SIMPLIFIED_UNBROKEN_DAYS = 365;
