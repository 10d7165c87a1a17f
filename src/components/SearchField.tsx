import { useState } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACING } from '@/theme/layout';

import { Icon } from './Icon';
import { IconButton, type IconAction } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** Names the field for screen readers. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  action?: IconAction;
}

export function SearchField({ label, action, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name="search-outline" size={18} />
      <Input
        {...inputProps}
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {action && <IconButton variant="plain" tone="accent" {...action} />}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.control,
  },
  focused: {
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineOffset: -1,
    outlineColor: colors.accent,
  },
  input: { flex: 1, minWidth: 0, paddingHorizontal: SPACING.sm },
}));
