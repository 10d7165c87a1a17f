import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/theme/layout';

const MIN_REGULAR_WIDTH = 330;

/** Returns true when a narrow window or large text leaves less than `minWidth` for columns. */
export function useIsCompact(minWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) / fontScale < minWidth;
}
