import { Easing } from 'react-native-reanimated';

/** The `withTiming` configuration. Reanimated skips it under the system's reduced motion. */
export const TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };
