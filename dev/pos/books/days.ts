import Big from 'big.js';

import { addDays, getHourStart, type BusinessCalendar } from '@contract/businessDate';
import type { IsoDate } from '@contract/fields';

import type { Day } from './entities';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export function getDayStartTime(date: IsoDate, calendar: BusinessCalendar): number {
  return Date.parse(getHourStart(date, 0, calendar));
}

export function createDay(date: IsoDate, calendar: BusinessCalendar): Day {
  return {
    collection: 'cashflow',
    date,
    startTime: getDayStartTime(date, calendar),
    endTime: getDayStartTime(addDays(date, 1), calendar),
    sales: [],
    entries: [],
    soldQuantities: new Map(),
    revenue: new Big(0),
    profit: new Big(0),
    inflow: new Big(0),
    outflow: new Big(0),
    expenses: '0',
  };
}
