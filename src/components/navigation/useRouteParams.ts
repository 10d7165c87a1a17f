import { useRoute } from 'expo-router/react-navigation';
import type { z } from 'zod';

/**
 * Returns the screen's parameters. A deep link can hold anything, so each field of `schema` needs
 * a `catch`. `useLocalSearchParams` would decode them twice, which changes an id such as "50%25".
 */
export function useRouteParams<Params>(schema: z.ZodType<Params>): Params {
  return schema.parse(useRoute().params ?? {});
}
