import type { BranchProfile } from '@contract/branch';
import type { Decimal } from '@contract/fields';

import { ENGLISH_VOCABULARY } from './catalog/englishVocabulary';
import { JAPANESE_VOCABULARY } from './catalog/japaneseVocabulary';
import type { Vocabulary } from './catalog/vocabulary';

export const HISTORY_DAY_COUNT = 90;

export interface DatasetSize {
  /** The number of sales in `HISTORY_DAY_COUNT` days. */
  saleCount: number;
  productCount: number;
  partyCount: number;
}

export const DATASET_SIZES = {
  small: { saleCount: 900, productCount: 200, partyCount: 30 },
  typical: { saleCount: 13_500, productCount: 2_000, partyCount: 300 },
  large: { saleCount: 135_000, productCount: 20_000, partyCount: 3_000 },
} satisfies Record<string, DatasetSize>;

export interface DemoBranch extends BranchProfile {
  size: DatasetSize;
  vocabulary: Vocabulary;
  receiptTitle: string;
  saleNumberPrefix: string;
  taxRate: Decimal;
  /** The number of digits in the currency's minor unit. */
  fractionDigits: number;
  /** Units of `currency` per US dollar, in which the generator states its amounts. */
  exchangeRate: number;
  /** Every shelf price is a multiple of this amount. */
  priceStep: Decimal;
}

export const DEMO_BRANCHES: readonly [DemoBranch, DemoBranch, DemoBranch] = [
  {
    id: 'harbor-street',
    name: 'Harbor Street',
    currency: 'USD',
    timeZone: 'America/New_York',
    dayStartHour: 0,
    largeSaleThreshold: '500',
    size: DATASET_SIZES.typical,
    vocabulary: ENGLISH_VOCABULARY,
    receiptTitle: 'HARBOR STREET MARKET',
    saleNumberPrefix: 'INV-',
    taxRate: '0.08',
    fractionDigits: 2,
    exchangeRate: 1,
    priceStep: '0.05',
  },
  {
    id: 'nakano',
    name: 'Nakano',
    currency: 'JPY',
    timeZone: 'Asia/Tokyo',
    dayStartHour: 0,
    largeSaleThreshold: '50000',
    size: DATASET_SIZES.small,
    vocabulary: JAPANESE_VOCABULARY,
    receiptTitle: 'なかの食料品店',
    saleNumberPrefix: 'R-',
    taxRate: '0.08',
    fractionDigits: 0,
    exchangeRate: 150,
    priceStep: '10',
  },
  {
    id: 'waterfront',
    name: 'Waterfront',
    currency: 'KWD',
    timeZone: 'Asia/Kuwait',
    dayStartHour: 4,
    largeSaleThreshold: '150',
    size: DATASET_SIZES.small,
    vocabulary: ENGLISH_VOCABULARY,
    receiptTitle: 'WATERFRONT FINE FOODS',
    saleNumberPrefix: 'WF/',
    taxRate: '0',
    fractionDigits: 3,
    exchangeRate: 0.31,
    priceStep: '0.005',
  },
];
