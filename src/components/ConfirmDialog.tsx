import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACING } from '@/theme/layout';

import { Button } from './Button';
import { Typography } from './Typography';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  // Without an exit animation, a closed dialog cannot show cleared props or confirm twice.
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onCancel}
    >
      <View style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={StyleSheet.absoluteFill} />
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={onCancel}
          style={styles.dialog}
        >
          <ScrollView
            persistentScrollbar
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <Typography variant="heading" isHeader>
              {title}
            </Typography>
            <Typography tone="textMuted">{message}</Typography>
          </ScrollView>
          <View style={styles.actions}>
            <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
            <Button variant="secondary" label="Cancel" onPress={onCancel} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = defineStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.sm },
  actions: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.md },
}));
