import Big from 'big.js';

import type { Decimal } from '@contract/fields';

import { roundMoney } from '../books/amounts';
import type { DemoBranch } from '../demoBranches';
import { InputError } from '../inputError';

/** Keeps the sums of many amounts within the API's 13 integer digits. */
const MAX_AMOUNT = '9999999999';

/** Parses a typed amount of 0 or more. `label` names the field in the error message. */
export function parseAmount(text: string, label: string, branch: DemoBranch): Decimal {
  const { currency, fractionDigits } = branch;
  // NFKC converts the full-width digits of a Japanese keyboard.
  const digits = text.normalize('NFKC').trim();
  if (/^[-−]/.test(digits)) throw new InputError(`${label} cannot be negative.`);
  if (!/^(\d+\.?\d*|\.\d+)$/.test(digits)) {
    const example = roundMoney('1250', branch);
    throw new InputError(
      `${label} must be a number such as ${example}, with no commas or symbols.`,
    );
  }
  const amount = new Big(digits);
  if (!amount.round(fractionDigits).eq(amount)) {
    throw new InputError(
      `${label} has too many decimals: ${currency} has ${fractionDigits || 'none'}.`,
    );
  }
  if (amount.gt(MAX_AMOUNT)) throw new InputError(`${label} cannot be more than ${MAX_AMOUNT}.`);
  return amount.toFixed();
}
