import Big from 'big.js';
import moment from 'moment-timezone';
import { z } from 'zod';

import { formatLocalTime } from '../businessDate';
import { dateSchema, DECIMAL_PATTERN, instantSchema, type Decimal, type Instant } from '../fields';

const DECIMAL_MESSAGE =
  'Expected a decimal such as "1234.50", with no thousands separator and at most 13 integer and 6 fraction digits';
const DATETIME_MESSAGE =
  'Expected an ISO 8601 datetime such as "2027-01-08T15:31:00-05:00" or "2027-01-08 15:31:00"';
const DATE_MESSAGE = 'Expected a date such as "2027-01-08" or "2027-01-08 00:00:00"';
const POINT_DATE_MESSAGE =
  'Expected a date such as "2027-01-08" or a datetime such as "2027-01-08 15:00"';

/** Includes what databases and decimal types print: `".5"`, `"12.50000000"` and `"0E-8"`. */
const NUMBER_PATTERN = /^-?(\d{1,40}(\.\d{0,40})?|\.\d{1,40})(e[+-]?\d{1,3})?$/i;
const DATETIME_PATTERN =
  /^(\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:[.,]\d{1,9})?)?) ?(Z|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/;
const MIDNIGHT_PATTERN = /^[\d-]{10}[T ]00:00[0:.,]*($|[ Z+-])/;

const DOUBLE_PRECISION = 15;
const MAX_FRACTION_DIGITS = 6;
const MAX_ROUNDING_ERROR = 1e-9;

/** Removes the error of binary arithmetic (`0.1 + 0.2`) but keeps a real seventh fraction digit. */
function formatDouble(value: number): string {
  if (DECIMAL_PATTERN.test(String(value))) return String(value);
  const significant = new Big(value).prec(DOUBLE_PRECISION);
  const rounded = significant.round(MAX_FRACTION_DIGITS);
  return String(significant.minus(rounded).abs().lt(MAX_ROUNDING_ERROR) ? rounded : value);
}

/** Returns one string per value, so that a record with `"12.50"` equals one with `12.5`. */
function parseDecimal(value: string | number): Decimal | null {
  const text = typeof value === 'number' ? formatDouble(value) : value.trim();
  return NUMBER_PATTERN.test(text) ? new Big(text).toFixed() : null;
}

/** A local time in a daylight-saving gap moves forward; in an overlap it is the first occurrence. */
function parseDatetime(text: string, timeZone: string): Instant | null {
  const [, dateAndTime, offset = ''] = DATETIME_PATTERN.exec(text.trim()) ?? [];
  if (!dateAndTime) return null;
  const time = moment.tz(dateAndTime + offset, moment.ISO_8601, timeZone);
  return time.isValid() ? time.toISOString() : null;
}

/**
 * Serializers write a date as its midnight: with any offset, or as the branch's midnight converted
 * to UTC. `date` is the branch's date for the latter, and otherwise the date as written.
 */
function parseDateOrDatetime(text: string, timeZone: string) {
  if (dateSchema.safeParse(text).success) return { date: text, instant: null, isMidnight: true };
  const instant = parseDatetime(text, timeZone);
  if (!instant) return null;
  const midnightText = [text, formatLocalTime(instant, timeZone)].find((candidate) =>
    MIDNIGHT_PATTERN.test(candidate),
  );
  return {
    date: (midnightText ?? text).slice(0, 10),
    instant,
    isMidnight: midnightText !== undefined,
  };
}

export const posDecimalSchema = z
  .union([z.string(), z.number()], DECIMAL_MESSAGE)
  .transform(parseDecimal)
  .pipe(z.string(DECIMAL_MESSAGE).regex(DECIMAL_PATTERN, DECIMAL_MESSAGE))
  .describe('A decimal with at most 13 integer and 6 fraction digits, such as "1234.50".');

export function createPosDatetimeSchema(timeZone: string) {
  return z
    .string(DATETIME_MESSAGE)
    .transform((text) => parseDatetime(text, timeZone))
    .pipe(z.string(DATETIME_MESSAGE).pipe(instantSchema))
    .describe("An ISO 8601 datetime. Without an offset it is the branch's local time.");
}

export function createPosDateSchema(timeZone: string) {
  return z
    .string(DATE_MESSAGE)
    .transform((text) => {
      const parsed = parseDateOrDatetime(text.trim(), timeZone);
      return parsed?.isMidnight ? parsed.date : null;
    })
    .pipe(z.string(DATE_MESSAGE).pipe(dateSchema))
    .describe('A date such as "2027-01-08", or its midnight as an ISO 8601 datetime.');
}

/** Parses a report point's `date` as both a date and an instant. Its report selects one of them. */
export function createPosPointDateSchema(timeZone: string) {
  const shape = { date: dateSchema, instant: instantSchema.nullable(), isMidnight: z.boolean() };
  return z
    .string(POINT_DATE_MESSAGE)
    .transform((text) => parseDateOrDatetime(text.trim(), timeZone))
    .pipe(z.object(shape, POINT_DATE_MESSAGE))
    .describe('A date or an ISO 8601 datetime. Only the period "today" keeps the time.');
}
