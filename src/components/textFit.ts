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

/**
 * Returns the largest font size up to `maxFontSize` at which `text` fits `width` on one line.
 * `adjustsFontSizeToFit` needs `numberOfLines`, which truncates digits when it fails to fit them.
 */
export function getFittedFontSize(text: string, width: number, maxFontSize: number): number {
  const emWidth = [...text].reduce((sum, character) => sum + estimateGlyphWidth(character), 0);
  return Math.max(1, Math.min(maxFontSize, Math.floor(width / emWidth)));
}
