import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';

/** The decorative rounded square of `IconTile` and `Avatar`. */
export function Tile({ size = 38, children }: PropsWithChildren<{ size?: number }>) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}
    >
      {children}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.control },
}));
