import { StyleSheet, View } from 'react-native';

import { FittedText, type FittedTextProps } from './FittedText';
import { useMeasuredWidth } from './useMeasuredWidth';

/** A lead or card figure. It takes its parent's width, and shrinks to stay on one line. */
export function Figure(props: Omit<FittedTextProps, 'width'>) {
  const { width, onLayout } = useMeasuredWidth();
  return (
    <View style={styles.container} onLayout={onLayout}>
      <FittedText {...props} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { width: '100%' } });
