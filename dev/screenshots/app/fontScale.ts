import type { ReactNode } from 'react';
import { StyleSheet, Text, TextInput, type TextProps } from 'react-native';

import { overrideWindowDimensions } from '../../preview/windowDimensions';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Emulates the system text size, which react-native-web lacks. */
export function applyFontScale(fontScale: number): void {
  overrideWindowDimensions(() => ({ fontScale }));
  // In react-native-web both are `forwardRef` objects, although their types declare classes.
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
