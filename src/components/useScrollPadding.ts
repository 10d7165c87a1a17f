import { createContext, use } from 'react';

import { GUTTER, SPACING } from '@/theme/layout';

/** The height of the system bar that a screen's content scrolls under. */
export const BottomInsetContext = createContext(0);

/** Returns the content padding of a screen's scroll view or list. */
export function useScrollPadding() {
  return { paddingHorizontal: GUTTER, paddingBottom: SPACING.xl + use(BottomInsetContext) };
}
