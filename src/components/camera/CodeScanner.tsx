import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ViewfinderProps } from '@/services/camera';
import { useServices } from '@/stores/hooks';
import { defineStyles } from '@/theme/defineStyles';
import { RADIUS } from '@/theme/layout';

import { EmptyState } from '../EmptyState';
import { TextSlot } from '../TextSlot';
import { BusyOverlay } from './BusyOverlay';
import { FramedViewfinder } from './FramedViewfinder';
import { useCameraPermission } from './useCameraPermission';

interface CodeScannerProps extends Pick<ViewfinderProps, 'codeKind' | 'onScan'> {
  /** An instruction or a failure. Above the picture, it is never off screen or under a toast. */
  hint: ReactNode;
  /** Shown over the picture while a code is processed. `onScan` is still called. */
  busyLabel?: string;
}

/** The camera with its permission and error states, as direct children of a scrolling body. */
export function CodeScanner({ hint, busyLabel, ...viewfinderProps }: CodeScannerProps) {
  const styles = useStyles();
  const { device } = useServices();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);

  if (permission === 'askable' || permission === 'blocked') {
    return (
      <EmptyState
        icon="camera-outline"
        title="Camera access is off"
        message="Tillsight uses the camera only to read codes. It takes no photos."
        action={{ label: 'Open settings', onPress: () => void device.openSettings() }}
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="videocam-off-outline"
        title="The camera did not start"
        message="Close any other app that is using it."
        action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <>
      <TextSlot tone="textMuted">{hint}</TextSlot>
      <View style={styles.viewport}>
        {permission === 'granted' && isFocused && (
          <FramedViewfinder {...viewfinderProps} onError={() => setHasFailed(true)} />
        )}
        {busyLabel && <BusyOverlay label={busyLabel} />}
      </View>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  viewport: {
    flexGrow: 1,
    minHeight: 240,
    maxHeight: 440,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.control,
  },
}));
