import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { createDeviceService } from './device';

jest.mock('expo-localization');
jest.mock('expo-device', () => ({ deviceName: 'Device name', modelName: 'Model name' }));

test.each([
  ['en', 'US', '.', '1,123,000.5'],
  ['en', 'IN', '.', '11,23,000.5'],
  ['de', 'DE', ',', '1.123.000,5'],
  ['en', 'DE', ',', '1.123.000,5'],
  ['en', 'BR', ',', '1.123.000,5'],
  ['de', 'DE', '.', '1,123,000.5'],
  ['de', null, null, '1.123.000,5'],
  [null, 'GLOBAL_ROM', '.', '1,123,000.5'],
])(
  'language %s, region %s and decimal separator %s format as %s',
  (languageCode, regionCode, decimalSeparator, expected) => {
    getLocales.mockReturnValue([{ languageCode, regionCode, decimalSeparator }]);
    expect(new Intl.NumberFormat(createDeviceService().locale).format(1123000.5)).toBe(expected);
  },
);

test('uses the most specific name that the platform provides', () => {
  getLocales.mockReturnValue([{}]);
  expect(createDeviceService().name).toBe(Platform.OS === 'ios' ? 'Model name' : 'Device name');
});
