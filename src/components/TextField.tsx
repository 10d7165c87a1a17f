import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View, type TextInputProps } from 'react-native';

import { triggerHaptic } from '@/lib/haptics';
import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACING } from '@/theme/layout';
import { TEXT_VARIANTS } from '@/theme/typography';

import { Input } from './Input';
import { TextSlot } from './TextSlot';
import { Typography } from './Typography';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  hint?: string;
  error?: string | null;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const enclosingSheet = useBottomSheetInternal(true);

  function setFocusTarget(target: number | undefined) {
    setIsFocused(target !== undefined);
    // A sheet moves above the keyboard only while one of its inputs is the registered target.
    enclosingSheet?.animatedKeyboardState.set({
      ...enclosingSheet.animatedKeyboardState.get(),
      target,
    });
  }

  useEffect(() => {
    if (!error) return;
    triggerHaptic('error');
    AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      <Typography variant="label" weight="medium" tone="textMuted">
        {label}
      </Typography>
      <Input
        {...inputProps}
        aria-label={label}
        onFocus={(event) => setFocusTarget(event.nativeEvent.target)}
        onBlur={() => setFocusTarget(undefined)}
        style={[styles.input, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      />
      <TextSlot role="alert" variant="callout" tone="negative">
        {error}
      </TextSlot>
      <TextSlot variant="label" tone="textMuted">
        {hint}
      </TextSlot>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  field: { gap: SPACING.sm },
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    fontSize: TEXT_VARIANTS.intro.fontSize,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
}));
