import Ionicons from '@expo/vector-icons/Ionicons';

import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative glyph. The enclosing control or the adjacent text carries the label. */
export function Icon({ name, size = 20, tone = 'textMuted' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}
