import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

/** True on a small phone, and where enlarged text leaves as little room. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= NARROW_WIDTH;
}

/** True where text is too large for columns to stand side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
