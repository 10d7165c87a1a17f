import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { RadioRow } from './RadioRow';

export interface RadioGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <Fragment key={String(option.value)}>
          {index > 0 && <Divider />}
          <RadioRow
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </Fragment>
      ))}
    </View>
  );
}
