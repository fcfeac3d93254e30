const STORAGE_KEY = 'previewOptions';

const [navigationEntry] = performance.getEntriesByType(
  'navigation',
) as PerformanceNavigationTiming[];
export const isReload = navigationEntry?.type === 'reload';

// Navigation rewrites the URL, so a reload reads the query that the tab was opened with.
if (!isReload) sessionStorage.setItem(STORAGE_KEY, location.search);

/** docs/development.md lists the options. */
export const previewOptions = new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? '');
