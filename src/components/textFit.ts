/** Upper estimates of glyph widths in Inter Bold with tabular figures, in em. */
const GLYPH_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[\s.,'’·ijl]/, 0.33],
  [/[\d$€£¥−]/, 0.67],
  [/[frt]/, 0.42],
  [/[a-kn-vx-z]/, 0.63],
  [/[A-LN-VX-Z]/, 0.78],
];
const MAX_GLYPH_WIDTH = 1.05;

function estimateGlyphWidth(character: string): number {
  return GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? MAX_GLYPH_WIDTH;
}

/** Returns an upper estimate of the width of `text`, as a multiple of its font size. */
export function estimateEmWidth(text: string): number {
  return [...text].reduce((sum, character) => sum + estimateGlyphWidth(character), 0);
}

/**
 * Returns the largest font size up to `maxFontSize` at which `text` fits `width` on one line.
 * `adjustsFontSizeToFit` needs `numberOfLines`, which truncates digits when it fails to fit them.
 */
export function getFittedFontSize(text: string, width: number, maxFontSize: number): number {
  return Math.max(1, Math.min(maxFontSize, Math.floor(width / estimateEmWidth(text))));
}
