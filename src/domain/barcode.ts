import { normalizeText } from './search';

/** The zeros that extend a UPC-A to an EAN-13, or either of them to a GTIN-14. */
const GTIN_PADDING = /^0{1,2}(?=\d{12,13}$)/;

/** Returns the shortest form of a padded barcode, which is a substring of its other forms. */
export function stripBarcodePadding(code: string): string {
  return code.replace(GTIN_PADDING, '');
}

/** Returns the text under which equal codes compare as equal. */
export function normalizeCode(code: string): string {
  return stripBarcodePadding(normalizeText(code.trim()));
}

/** Restores the zeros that the eight digits of a UPC-E omit. The last data digit gives their index. */
function expandUpcE(code: string): string {
  const lastDataDigit = Number(code[6]);
  const checkDigit = code.slice(7);
  if (lastDataDigit <= 2) {
    return `${code.slice(0, 3)}${lastDataDigit}0000${code.slice(3, 6)}${checkDigit}`;
  }
  if (lastDataDigit >= 5) return `${code.slice(0, 6)}0000${lastDataDigit}${checkDigit}`;
  const splitIndex = lastDataDigit + 1;
  return `${code.slice(0, splitIndex)}00000${code.slice(splitIndex, 6)}${checkDigit}`;
}

/** Returns the normalized codes under which a catalog can hold `scannedText`. */
export function listCodeForms(scannedText: string): string[] {
  const code = normalizeCode(scannedText);
  if (code === '') return [];
  return /^[01]\d{7}$/.test(code) ? [code, expandUpcE(code)] : [code];
}
