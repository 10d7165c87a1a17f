import { parseAmountInput } from './amountInput';
import { formatMoney, formatQuantity } from './numberFormat';

it.each([
  ['500,50', 'de-DE', 'EUR', '500.5'],
  ['500.50', 'de-DE', 'EUR', '500.5'],
  ['1.000', 'de-DE', 'EUR', '1000'],
  ['1.000,50 €', 'de-DE', 'EUR', '1000.5'],
  ['1,000', 'en-US', 'USD', '1000'],
  ['500,50', 'en-US', 'USD', '500.5'],
  [' $1,250.75 ', 'en-US', 'USD', '1250.75'],
  ['$500', 'en-US', 'CAD', '500'],
  ['500 usd', 'en-US', 'USD', '500'],
  ['.5', 'en-US', 'USD', '0.5'],
  ['500.', 'en-US', 'USD', '500'],
  ['0', 'en-US', 'USD', '0'],
  ['1\u202f000,5', 'fr-FR', 'EUR', '1000.5'],
  ['CHF 1’000.–', 'de-CH', 'CHF', '1000'],
  ["12'500", 'de-CH', 'CHF', '12500'],
  ['₹11,23,000', 'en-IN', 'INR', '1123000'],
  ['١٬٥٠٠٫٢٥', 'ar-EG', 'EGP', '1500.25'],
  ['৳৫০০', 'en-US', 'BDT', '500'],
  ['￥５０，０００', 'ja-JP', 'JPY', '50000'],
  ['1500.00', 'en-US', 'JPY', '1500'],
  ['1.235', 'en-US', 'KWD', '1.235'],
  ['150,500', 'fr-TN', 'TND', '150.5'],
  ['150.500', 'de-DE', 'KWD', '150500'],
  ['150.500', 'fr-FR', 'EUR', '150500'],
])('parses "%s" in %s and %s as %s', (text, locale, currency, amount) => {
  expect(parseAmountInput(text, { locale, currency })).toEqual({ amount });
});

it.each([
  ['-5', 'en-US', 'USD', 'cannot be negative'],
  ['−$5', 'en-US', 'USD', 'cannot be negative'],
  ['(500)', 'en-US', 'USD', 'cannot be negative'],
  ['1.000', 'en-US', 'USD', 'could mean 1 or 1000'],
  ['1,250', 'de-DE', 'EUR', 'could mean 1,25 or 1250'],
  ['150.500', 'fr-TN', 'TND', 'could mean 150,5 or 150500'],
  ['150.500', 'fr-FR', 'KWD', 'could mean 150,5 or 150500'],
  ['150,500', 'de-CH', 'KWD', 'could mean 150.5 or 150500'],
  ['50.000', 'en-US', 'JPY', 'could mean 50 or 50000'],
  ['0.125', 'en-US', 'USD', 'USD amounts have at most 2 decimal places'],
  ['10.5', 'en-US', 'JPY', 'JPY amounts have no decimal places'],
  ['1,2,3', 'en-US', 'USD', 'Check the separators'],
  ['5 00', 'en-US', 'USD', 'Check the separators'],
  ['5k', 'en-US', 'USD', 'using digits only'],
  ['1e3', 'en-US', 'USD', 'using digits only'],
  ['.', 'en-US', 'USD', 'using digits only'],
  ['€500', 'en-US', 'USD', 'amount in USD'],
  ['12345678901234', 'en-US', 'USD', 'too large'],
])('rejects "%s" in %s and %s with "%s"', (text, locale, currency, expectedMessage) => {
  expect(parseAmountInput(text, { locale, currency })).toEqual({
    error: expect.stringContaining(expectedMessage),
  });
});

describe.each([
  ['en-IN', 'INR'],
  ['de-CH', 'CHF'],
  ['fr-FR', 'USD'],
  ['da-DK', 'DKK'],
  ['pt-BR', 'BRL'],
  ['ar-KW', 'KWD'],
  ['bn-BD', 'BDT'],
  ['he-IL', 'ILS'],
  ['my-MM', 'USD'],
  ['dz-BT', 'BTN'],
])('in %s and %s', (locale, currency) => {
  const format = { locale, currency };
  const amount = '1234567.5';

  it.each([formatMoney(amount, format), formatQuantity(amount, locale)])(
    'parses the formatted value %s',
    (text) => {
      expect(parseAmountInput(text, format)).toEqual({ amount });
    },
  );
});
