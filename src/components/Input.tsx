import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeProvider';
import { getFontStyle, TEXT_VARIANTS } from '@/theme/typography';

import { useFontScaleLimit } from './useFontScaleLimit';

/** The themed text input of `SearchField` and `TextField`, which draw its focus border. */
export function Input({ style, ...inputProps }: TextInputProps & { value: string }) {
  const { colors, isDark } = useTheme();
  const fontScaleLimit = useFontScaleLimit('body');
  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={fontScaleLimit}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      style={[
        styles.input,
        getFontStyle('regular', inputProps.value),
        { color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
