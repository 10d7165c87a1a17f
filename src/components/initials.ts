const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Returns the first letter or digit of the first two words of `name` that have one. */
export function getInitials(name: string): string {
  return name
    .normalize()
    .toUpperCase()
    .split(/\s+/)
    .flatMap((word) => word.match(LETTER_OR_DIGIT) ?? [])
    .slice(0, 2)
    .join('');
}
