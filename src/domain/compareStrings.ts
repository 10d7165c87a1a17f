/** Compares by code unit, which orders ISO dates and is much faster than `localeCompare`. */
export function compareStrings(left: string, right: string): number {
  if (left < right) return -1;
  return left === right ? 0 : 1;
}
