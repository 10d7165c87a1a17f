import { RadioGroup, type RadioGroupProps } from './RadioGroup';
import { Sheet, type SheetProps } from './Sheet';

type OptionSheetProps<Value> = SheetProps & Omit<RadioGroupProps<Value>, 'label'>;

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
      <RadioGroup label={sheetProps.title} options={options} value={value} onChange={selectValue} />
      {children}
    </Sheet>
  );
}
