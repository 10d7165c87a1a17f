import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '@/theme/defineStyles';
import { MAX_CONTENT_WIDTH } from '@/theme/layout';

interface ScreenProps {
  /** The vertical safe area edges to pad. Omit an edge that a header or the tab bar covers. */
  edges?: readonly ('top' | 'bottom')[];
  children: ReactNode;
}

/** The background, safe area and centered column of a screen. The content adds its own gutter. */
export function Screen({ edges = ['top', 'bottom'], children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeAreaStyle]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
