import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/theme/layout';

const MIN_REGULAR_WIDTH = 330;

/** Returns true when a narrow window or large text leaves no room for columns. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) / fontScale < MIN_REGULAR_WIDTH;
}
