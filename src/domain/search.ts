const NON_ASCII = /[^\u0000-\u007f]/;
/** Accents of Latin, Greek and Cyrillic, Arabic vowel marks and the tatweel. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0640\u064b-\u065f]/g;
/** The code point of 0 in each script that a locale or a common keyboard writes numbers in. */
const ZERO_CODE_POINTS = Object.values({
  arabic: 0x660,
  persian: 0x6f0,
  nko: 0x7c0,
  devanagari: 0x966,
  bengali: 0x9e6,
  thai: 0xe50,
  lao: 0xed0,
  tibetan: 0xf20,
  myanmar: 0x1040,
  khmer: 0x17e0,
  olChiki: 0x1c50,
  chakma: 0x11136,
  adlam: 0x1e950,
});
const DIGIT_SEQUENCE = ZERO_CODE_POINTS.flatMap((codePoint) =>
  Array.from({ length: 10 }, (_, digit) => String.fromCodePoint(codePoint + digit)),
);
const NATIVE_DIGITS = new RegExp(`[${DIGIT_SEQUENCE.join('')}]`, 'gu');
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

export function convertToAsciiDigits(text: string): string {
  return text.replace(NATIVE_DIGITS, (digit) => String(DIGIT_SEQUENCE.indexOf(digit) % 10));
}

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
