import type { PropsWithChildren } from 'react';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Draws `children` above the whole app, including a native Modal that is already open. */
export function LockOverlay({ children }: PropsWithChildren) {
  // iOS does not present a Modal while a dialog or the share sheet is open.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={BackHandler.exitApp}
    >
      {children}
    </Modal>
  );
}
