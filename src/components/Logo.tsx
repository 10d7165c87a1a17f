import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        fill={colors.accent}
        d="M18 4h28a8 8 0 0 1 8 8v48l-7.33-5-7.34 5L32 55l-7.33 5-7.34-5L10 60V12a8 8 0 0 1 8-8z"
      />
      <Path
        stroke={colors.background}
        strokeWidth={6}
        strokeLinecap="round"
        d="M22 42v-7M32 42V27M42 42V18"
      />
    </Svg>
  );
}
