import { createContext, use } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { formatDate } from '@/domain/dateFormat';
import { isInRange, type DateRange } from '@/domain/saleFilter';
import { defineStyles } from '@/theme/defineStyles';
import { RADIUS } from '@/theme/layout';

import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

export const SelectedRangeContext = createContext<DateRange | null>(null);

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  onPress?: (date?: DateData) => void;
}

/** Replaces the library's day, whose touch target is 34 dp high. */
export function CalendarDay({ date, state, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const range = use(SelectedRangeContext);
  if (!date) return null;
  const isSelected = range !== null && isInRange(date.dateString, range);
  const isStart = date.dateString === range?.from;
  const isEnd = date.dateString === range?.to;
  const isDisabled = state === 'disabled';
  const tone = isDisabled ? 'textMuted' : 'text';

  return (
    <Touchable
      aria-label={formatDate(date.dateString, 'dddd D MMMM YYYY')}
      aria-selected={isSelected}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        isSelected && styles.selected,
        isStart && styles.start,
        isEnd && styles.end,
      ]}
    >
      <View style={[styles.content, (isStart || isEnd) && styles.boundary]}>
        <Typography
          variant="row"
          tone={isStart || isEnd ? 'onAccent' : tone}
          maxFontSizeMultiplier={1.4}
        >
          {date.day}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  day: { alignSelf: 'stretch' },
  selected: { backgroundColor: colors.selected },
  start: { borderTopLeftRadius: RADIUS.control, borderBottomLeftRadius: RADIUS.control },
  end: { borderTopRightRadius: RADIUS.control, borderBottomRightRadius: RADIUS.control },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  boundary: { borderRadius: RADIUS.control, backgroundColor: colors.accent },
}));
