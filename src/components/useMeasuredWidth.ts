import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH } from '@/theme/layout';

/** Tracks the width of the view that gets `onLayout`, starting from a screen's content width. */
export function useMeasuredWidth() {
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
  const [width, setWidth] = useState(contentWidth);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A view on a hidden screen reports width 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return { width, onLayout: handleLayout };
}
