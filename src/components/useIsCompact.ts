import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/theme/layout';

const MIN_REGULAR_WIDTH = 330;
/** Narrower than any phone, so only enlarged text brings a layout below it. */
const LARGE_TEXT_WIDTH = 260;

/** Returns true when a narrow window or large text leaves less than `minWidth` for columns. */
export function useIsCompact(minWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) / fontScale < minWidth;
}

/** Returns true when text is so large for the window that decoration must give way to it. */
export function useHasLargeText(): boolean {
  return useIsCompact(LARGE_TEXT_WIDTH);
}
