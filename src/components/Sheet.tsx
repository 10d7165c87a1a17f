import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '@/theme/defineStyles';
import { GUTTER, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/theme/layout';
import { TIMING } from '@/theme/motion';

import { IconButton } from './IconButton';
import { useSheetRegistration } from './SheetProvider';
import { Typography } from './Typography';

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Disables closing by a drag or a backdrop tap, which `onClose` cannot cancel. */
  hasUnsavedInput?: boolean;
  children?: ReactNode;
}

/** `children` render in a portal: they get only the contexts above `BottomSheetModalProvider`. */
export function Sheet(props: SheetProps) {
  // An unmounted BottomSheetModal animates out with its last content.
  return props.isOpen ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({ title, onClose, hasUnsavedInput, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const retainedModalRef = useRef<BottomSheetModal>(null);
  useSheetRegistration();

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    retainedModalRef.current = modalRef.current;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  function handleChange() {
    // A modal that was unmounted before its first layout still opens.
    if (!modalRef.current) retainedModalRef.current?.forceClose();
  }

  function handleDismiss() {
    // onDismiss also follows an unmount, when onClose could close the next sheet.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default merges all children into one screen reader element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={TIMING}
      containerComponent={SheetContainer}
      backdropComponent={hasUnsavedInput ? StaticBackdrop : Backdrop}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      enablePanDownToClose={!hasUnsavedInput}
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.lg}
      onChange={handleChange}
      onDismiss={handleDismiss}
      style={[styles.sheet, { marginHorizontal: Math.max(0, width - MAX_CONTENT_WIDTH) / 2 }]}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <View style={styles.header}>
            <Typography variant="heading" isHeader style={styles.title}>
              {title}
            </Typography>
            <CloseButton onClose={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Also closes a sheet that outlived its owner because a drag cancelled its exit. */
function CloseButton({ onClose }: Pick<SheetProps, 'onClose'>) {
  const { forceClose } = useBottomSheet();

  function handlePress() {
    forceClose();
    onClose();
  }

  return <IconButton variant="plain" icon="close" label="Close" onPress={handlePress} />;
}

function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={useStyles().container}>
      {children}
    </View>
  );
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function Backdrop({ style, ...backdropProps }: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function StaticBackdrop({ style }: BottomSheetBackdropProps) {
  return <View style={[style, useStyles().backdrop]} />;
}

const useStyles = defineStyles((colors) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.selected,
  },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -11,
    marginBottom: -SPACING.sm,
  },
  title: { flex: 1 },
}));
