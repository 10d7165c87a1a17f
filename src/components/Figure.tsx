import { View } from 'react-native';

import { TEXT_VARIANTS } from '@/theme/typography';

import { FittedText, type FittedTextProps } from './FittedText';
import { useMeasuredWidth } from './useMeasuredWidth';

/** A lead or card figure. It takes its parent's width, and shrinks to stay on one line. */
export function Figure(props: Omit<FittedTextProps, 'width'>) {
  const { width, onLayout } = useMeasuredWidth();
  // The minimum height keeps adjacent cards aligned when only one figure shrinks.
  const minHeight = TEXT_VARIANTS[props.variant].lineHeight;
  return (
    <View style={{ width: '100%', minHeight, justifyContent: 'center' }} onLayout={onLayout}>
      <FittedText {...props} width={width} />
    </View>
  );
}
