import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { createDeviceService } from './device';

jest.mock('expo-localization');
jest.mock('expo-device', () => ({ deviceName: 'Device name', modelName: 'Model name' }));

it.each([
  [{ languageCode: 'en', regionCode: 'US', decimalSeparator: '.' }, '1,123,000.5'],
  [{ languageCode: 'en', regionCode: 'IN', decimalSeparator: '.' }, '11,23,000.5'],
  [{ languageCode: 'de', regionCode: 'DE', decimalSeparator: ',' }, '1.123.000,5'],
  [{ languageCode: 'en', regionCode: 'DE', decimalSeparator: ',' }, '1.123.000,5'],
  [{ languageCode: 'en', regionCode: 'BR', decimalSeparator: ',' }, '1.123.000,5'],
  [{ languageCode: 'de', regionCode: 'DE', decimalSeparator: '.' }, '1,123,000.5'],
  [{ languageCode: 'de', regionCode: null, decimalSeparator: null }, '1.123.000,5'],
  [{ languageCode: null, regionCode: 'GLOBAL_ROM', decimalSeparator: '.' }, '1,123,000.5'],
])('formats a number under the settings %j as %s', (settings, expected) => {
  getLocales.mockReturnValue([settings]);
  expect(new Intl.NumberFormat(createDeviceService().locale).format(1123000.5)).toBe(expected);
});

it('uses the most specific name that the platform provides', () => {
  getLocales.mockReturnValue([{}]);
  expect(createDeviceService().name).toBe(Platform.OS === 'ios' ? 'Model name' : 'Device name');
});
