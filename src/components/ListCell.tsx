import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** FlashList's cell. FlashList throws when a layout event arrives for a row that it has removed. */
export function ListCell({ onLayout, ...viewProps }: ViewProps) {
  const mountedHandler = useRef(onLayout);

  useLayoutEffect(() => {
    mountedHandler.current = onLayout;
    return () => {
      mountedHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => mountedHandler.current?.(event)} />;
}
