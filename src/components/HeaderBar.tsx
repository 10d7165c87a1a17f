import { View, type ViewProps } from 'react-native';

import { FontScaleLimitContext } from './useFontScaleLimit';

const HEADER_FONT_SCALE_LIMIT = 1.3;

/** A bar that never scrolls away. As in the system's bars, its text scales less than content. */
export function HeaderBar(viewProps: ViewProps) {
  return (
    <FontScaleLimitContext value={HEADER_FONT_SCALE_LIMIT}>
      <View {...viewProps} />
    </FontScaleLimitContext>
  );
}
