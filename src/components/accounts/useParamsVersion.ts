import { useRoute } from 'expo-router/react-navigation';
import { useState } from 'react';

/** Returns a number that grows with each link to the screen, even one with equal parameters. */
export function useParamsVersion(): number {
  const { params } = useRoute();
  const [state, setState] = useState({ params, version: 0 });
  if (state.params !== params) setState({ params, version: state.version + 1 });
  return state.version;
}
