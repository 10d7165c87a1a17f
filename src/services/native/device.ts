import Constants from 'expo-constants';
import { deviceName, modelName } from 'expo-device';
import { openSettings } from 'expo-linking';
import { getLocales, type Locale } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceService } from '../device';

const REGION_SUBTAG_PATTERN = /^([A-Z]{2}|\d{3})$/i;

/** `languageTag` is unsuitable: on iOS it ignores the Region and Number Format settings. */
function getNumberLocale({ languageCode, regionCode, decimalSeparator }: Locale): string {
  const language = languageCode || 'en';
  const tag = REGION_SUBTAG_PATTERN.test(regionCode ?? '') ? `${language}-${regionCode}` : language;
  // The decimal keypad offers only `decimalSeparator`, so the locale must agree with it.
  if (new Intl.NumberFormat(tag).format(0.5).includes(decimalSeparator ?? '')) return tag;
  return decimalSeparator === ',' ? 'en-DE' : 'en-US';
}

export function createDeviceService(): DeviceService {
  return {
    // iOS reports every `deviceName` as "iPhone" or "iPad" without a restricted entitlement.
    name: Platform.OS === 'ios' ? modelName : deviceName,
    locale: getNumberLocale(getLocales()[0]),
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    openSettings,
  };
}
