import { Dimensions, type ScaledSize } from 'react-native';

/** Changes what `useWindowDimensions` reports. Call before rendering, so that its listener runs first. */
export function overrideWindowDimensions(getOverrides: () => Partial<ScaledSize>): void {
  // `Dimensions.set` throws in a browser, so the current value is changed in place.
  const applyOverrides = () => Object.assign(Dimensions.get('window'), getOverrides());
  applyOverrides();
  Dimensions.addEventListener('change', applyOverrides);
}
