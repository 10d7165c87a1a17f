import { convertToAsciiDigits } from './asciiDigits';

const NON_ASCII = /[^\u0000-\u007f]/;
/** Accents of Latin, Greek and Cyrillic, Arabic vowel marks and the tatweel. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0640\u064b-\u065f]/g;
/** Letters that Unicode does not decompose, and the punctuation that phone keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes the differences of case, accents and character width. Also serves as a sort key. */
export function normalizeText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return convertToAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

export function parseSearchTerms(searchText: string): string[] {
  return normalizeText(searchText).split(/\s+/).filter(Boolean);
}

/** Returns the `entries` whose normalized `searchText` contains every term, in any order. */
export function filterByTerms<Entry extends { searchText: string }>(
  entries: readonly Entry[],
  terms: string[],
): readonly Entry[] {
  return terms.reduce(
    (matches, term) => matches.filter((entry) => entry.searchText.includes(term)),
    entries,
  );
}
