import type { Party, PaymentBehavior } from '../books/entities';
import type { DemoBranch } from '../demoBranches';
import { getCyclicItem } from '../random';
import { joinWords, type Vocabulary } from './vocabulary';

/** The customers that do not pay promptly, by their index within a group. */
const BEHAVIORS_BY_GROUP_INDEX: Record<number, PaymentBehavior> = {
  1: 'late',
  4: 'late',
  7: 'prepaid',
};

function createParty(vocabulary: Vocabulary, kind: Party['kind'], index: number): Party {
  const { partyPrefixes, districts } = vocabulary;
  const suffixes = vocabulary.partySuffixes[kind];
  const prefixes = kind === 'customer' ? partyPrefixes : [...partyPrefixes].reverse();
  return {
    collection: 'parties',
    id: `${kind}-${index + 1}`,
    kind,
    name: joinWords(
      getCyclicItem(prefixes, index),
      getCyclicItem(suffixes, index),
      getCyclicItem(districts, Math.floor(index / (prefixes.length * suffixes.length))),
    ),
    balance: '0',
    entries: [],
    sales: [],
    paymentBehavior: 'prompt',
    paymentTime: null,
  };
}

export function createParties({ size, vocabulary }: DemoBranch) {
  // The square root gives a small store a few suppliers and late payers, and a large one not hundreds.
  const scale = Math.ceil(Math.sqrt(size.partyCount));
  const supplierCount = Math.ceil(scale / 2) + 1;
  const groupSize = scale * 2;
  return {
    suppliers: Array.from({ length: supplierCount }, (_, index) =>
      createParty(vocabulary, 'supplier', index),
    ),
    customers: Array.from({ length: size.partyCount - supplierCount }, (_, index): Party => ({
      ...createParty(vocabulary, 'customer', index),
      paymentBehavior: BEHAVIORS_BY_GROUP_INDEX[index % groupSize] ?? 'prompt',
    })),
  };
}
