import { View, type ViewProps } from 'react-native';

import { FontScaleLimitContext } from './useFontScaleLimit';

const MAX_FONT_SCALE = 1.3;

/** A bar that never scrolls away. As in the system's bars, its text scales less than content. */
export function HeaderBar(viewProps: ViewProps) {
  return (
    <FontScaleLimitContext value={MAX_FONT_SCALE}>
      <View {...viewProps} />
    </FontScaleLimitContext>
  );
}
