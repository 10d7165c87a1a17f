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

export function convertToAsciiDigits(text: string): string {
  return text.replace(NATIVE_DIGITS, (digit) => String(DIGIT_SEQUENCE.indexOf(digit) % 10));
}
