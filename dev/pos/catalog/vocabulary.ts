export type ProductTemplate = [name: string, skuPrefix: string, unit: string, dollarPrice: number];

/** The names and texts of a store, in its own language. */
export interface Vocabulary {
  /** In descending order of popularity. */
  products: ProductTemplate[];
  /** Each combination of a brand, a grade and a template is a product. Both lists start with ''. */
  brands: string[];
  grades: string[];
  service: ProductTemplate;
  /** A party's name is a prefix and a suffix. The list lengths are coprime, so no pair repeats early. */
  partyPrefixes: string[];
  partySuffixes: Record<'customer' | 'supplier', string[]>;
  /** Distinguishes the outlets of one business. Starts with ''. */
  districts: string[];
  accounts: Record<'frontRegister' | 'deliRegister' | 'operating' | 'creditLine', string>;
  memos: Record<'payment' | 'deposit', string>;
  receipt: Record<
    | 'customer'
    | 'return'
    | 'subtotal'
    | 'discount'
    | 'tax'
    | 'total'
    | 'paid'
    | 'balance'
    | 'footer',
    string
  >;
}

/** Splits a comma-separated list, which may span lines. */
export function splitList(text: string): string[] {
  return text.split(',').map((item) => item.trim());
}

export function joinWords(...words: string[]): string {
  return words.filter(Boolean).join(' ');
}
