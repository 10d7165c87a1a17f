import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { RadioRow } from './RadioRow';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice. It calls `onClose` before `onChange`, which can then open another sheet. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectValue(selectedValue: Value) {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option, index) => (
          <Fragment key={String(option.value)}>
            {index > 0 && <Divider />}
            <RadioRow
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          </Fragment>
        ))}
      </View>
      {children}
    </Sheet>
  );
}
