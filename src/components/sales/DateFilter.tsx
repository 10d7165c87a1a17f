import { useState } from 'react';

import { getRangeLabel, listRangePresets, type DateRange } from '@/domain/saleFilter';
import { useBusinessToday } from '@/stores/branchHooks';

import { FilterChip } from '../FilterChip';
import { OptionSheet } from '../OptionSheet';
import { Sheet } from '../Sheet';
import { RangePicker } from './RangePicker';

const CUSTOM_LABEL = 'Custom range';

interface DateFilterProps {
  range: DateRange | null;
  onChange: (range: DateRange | null) => void;
}

export function DateFilter({ range, onChange }: DateFilterProps) {
  const today = useBusinessToday();
  const [openSheet, setOpenSheet] = useState<'presets' | 'calendar' | null>(null);
  const presets = listRangePresets(today);
  const labels = [...presets.map((preset) => preset.label), CUSTOM_LABEL];
  const rangeLabel = getRangeLabel(range, today);
  const closeSheet = () => setOpenSheet(null);

  function selectOption(label: string) {
    const preset = presets.find((candidate) => candidate.label === label);
    if (preset) onChange(preset.range);
    else setOpenSheet('calendar');
  }

  function applyCustomRange(customRange: DateRange) {
    closeSheet();
    onChange(customRange);
  }

  return (
    <>
      <FilterChip
        hasMenu
        icon="calendar-outline"
        label={rangeLabel}
        aria-label={`Dates: ${rangeLabel}`}
        isSelected={range !== null}
        onPress={() => setOpenSheet('presets')}
      />
      <OptionSheet
        title="Dates"
        isOpen={openSheet === 'presets'}
        onClose={closeSheet}
        options={labels.map((label) => ({ label, value: label }))}
        value={labels.includes(rangeLabel) ? rangeLabel : CUSTOM_LABEL}
        onChange={selectOption}
      />
      <Sheet title={CUSTOM_LABEL} isOpen={openSheet === 'calendar'} onClose={closeSheet}>
        <RangePicker initialRange={range} today={today} onApply={applyCustomRange} />
      </Sheet>
    </>
  );
}
