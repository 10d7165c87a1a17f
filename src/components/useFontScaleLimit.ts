import { createContext, use } from 'react';

import { getFontScaleLimit, type TextVariant } from '@/theme/typography';

export const FontScaleLimitContext = createContext(Infinity);

/** Returns the largest system font scale that `variant` follows at this position in the tree. */
export function useFontScaleLimit(variant: TextVariant): number {
  return Math.min(use(FontScaleLimitContext), getFontScaleLimit(variant));
}
