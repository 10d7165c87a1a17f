import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ViewfinderProps } from '@/services/camera';
import { useServices } from '@/stores/hooks';
import { DARK_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';

import { IconButton } from '../IconButton';

/** The running camera, under an aiming frame and the torch button. Fills its parent. */
export function FramedViewfinder(props: Omit<ViewfinderProps, 'isTorchOn'>) {
  const { Viewfinder } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <>
      <Viewfinder {...props} isTorchOn={isTorchOn} />
      <View style={styles.overlay}>
        <View style={[styles.frame, styles[props.codeKind]]} />
      </View>
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          tone={isTorchOn ? 'accent' : undefined}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // The camera picture does not follow the theme, and the lighter accent shows better on it.
  frame: { borderWidth: 2, borderRadius: RADIUS.sheet, borderColor: DARK_COLORS.accent },
  pairing: { height: '57%', aspectRatio: 1 },
  product: { height: '38%', width: '80%', maxWidth: 360 },
  torch: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
