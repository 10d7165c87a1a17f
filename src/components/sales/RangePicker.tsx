import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { formatDateRange } from '@/domain/dateFormat';
import { RETENTION_DAY_COUNT } from '@/domain/retention';
import { createRange, type DateRange } from '@/domain/saleFilter';
import { useCacheIndex } from '@/stores/branchHooks';
import type { Colors } from '@/theme/colors';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/theme/typography';
import type { IsoDate } from '@contract/fields';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { Typography } from '../Typography';
import { CalendarDay, SelectedRangeContext } from './CalendarDay';

interface RangePickerProps {
  initialRange: DateRange | null;
  today: IsoDate;
  onApply: (range: DateRange) => void;
}

const getMonth = (date: IsoDate) => date.slice(0, 7);

export function RangePicker({ initialRange, today, onApply }: RangePickerProps) {
  const { colors, isDark } = useTheme();
  const [range, setRange] = useState(initialRange);
  const [firstDate, setFirstDate] = useState<IsoDate | null>(null);
  const [visibleDate, setVisibleDate] = useState(initialRange?.to ?? today);
  const { minDate, maxDate } = useCacheIndex(({ collections }) => {
    const dates = [today, ...Object.keys(collections.sales.partitions)].sort();
    return { minDate: dates[0] ?? today, maxDate: dates.at(-1) ?? today };
  });
  const hasAdjacentMonth = {
    left: getMonth(visibleDate) > getMonth(minDate),
    right: getMonth(visibleDate) < getMonth(maxDate),
  };

  function selectDate(date: IsoDate) {
    setRange(createRange(firstDate ?? date, date));
    setFirstDate(firstDate ? null : date);
  }

  return (
    <SelectedRangeContext value={range}>
      <Typography tone="textMuted">
        Tap the first day, then the last. This phone keeps {RETENTION_DAY_COUNT} days of sales.
      </Typography>
      <Calendar
        // The calendar reads `theme` only when it mounts.
        key={String(isDark)}
        theme={createCalendarTheme(colors)}
        style={styles.calendar}
        hideExtraDays
        current={visibleDate}
        minDate={minDate}
        maxDate={maxDate}
        dayComponent={CalendarDay}
        disableArrowLeft={!hasAdjacentMonth.left}
        disableArrowRight={!hasAdjacentMonth.right}
        renderArrow={(direction) => (
          <Icon
            name={direction === 'left' ? 'chevron-back' : 'chevron-forward'}
            tone={hasAdjacentMonth[direction] ? 'accent' : 'textMuted'}
            size={24}
          />
        )}
        onMonthChange={({ dateString }) => setVisibleDate(dateString)}
        onDayPress={({ dateString }) => selectDate(dateString)}
      />
      <Button
        label={range ? `Show ${formatDateRange(range.from, range.to)}` : 'Choose a day'}
        isDisabled={!range}
        onPress={() => range && onApply(range)}
      />
    </SelectedRangeContext>
  );
}

function createCalendarTheme(colors: Colors): CalendarProps['theme'] {
  return {
    calendarBackground: colors.surface,
    monthTextColor: colors.text,
    textMonthFontFamily: FONT_FAMILIES.semibold,
    textMonthFontWeight: 'normal',
    textSectionTitleColor: colors.textMuted,
    textDayHeaderFontFamily: FONT_FAMILIES.medium,
    textDayHeaderFontSize: TEXT_VARIANTS.label.fontSize,
    weekVerticalMargin: 1,
  };
}

const styles = StyleSheet.create({
  calendar: {
    alignSelf: 'center',
    width: '100%',
    minWidth: 7 * MIN_TOUCH_SIZE,
    // The height of six weeks keeps the arrows in one position from month to month.
    minHeight: 358,
    paddingLeft: 0,
    paddingRight: 0,
  },
});
