import { Typography, type TypographyProps } from './Typography';

/** Renders a prop that takes a string or an element. Only a string gets the given text style. */
export function TextSlot({ children, ...textProps }: TypographyProps) {
  return typeof children === 'string' ? (
    <Typography {...textProps}>{children}</Typography>
  ) : (
    children
  );
}
