import { z } from 'zod';

/** A number in plain notation, such as `"-1234.50"`. Arithmetic on it uses big.js. */
export type Decimal = string;
/** A UTC time with milliseconds, such as `"2027-01-08T20:31:00.000Z"`. String order is time order. */
export type Instant = string;
/** A calendar date, such as `"2027-01-08"`. */
export type IsoDate = string;

export const DECIMAL_PATTERN = /^-?\d{1,13}(\.\d{1,6})?$/;
const MAX_ID_LENGTH = 128;

export const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
export const decimalSchema = z.string().regex(DECIMAL_PATTERN);
export const instantSchema = z.iso.datetime({ precision: 3 });
export const dateSchema = z.iso.date();
export const thresholdSchema = decimalSchema.refine(
  (value) => !value.startsWith('-'),
  'Expected a decimal of 0 or more',
);

/** The character set is valid in a secure-storage key, a directory name and a document path. */
export const branchIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);
