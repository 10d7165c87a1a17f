import { sumDecimals, isPositive } from '@contract/decimal';
import type { Decimal } from '@contract/fields';
import type { ReportPeriod } from '@contract/records';

import type { Books } from '../books/books';
import { HOUR_MS } from '../books/days';
import type { Day } from '../books/entities';
import { getPeriodDays, getPreviousEndDate, getSoldQuantities } from '../books/periods';

const TOP_PRODUCT_COUNT = 5;

interface Earnings {
  revenue: Decimal;
  profit: Decimal;
}

function sumEarnings(items: Earnings[]): Earnings {
  return {
    revenue: sumDecimals(items.map((item) => item.revenue)),
    profit: sumDecimals(items.map((item) => item.profit)),
  };
}

function getDayEarnings({ date, revenue, profit }: Day) {
  return { date, revenue: revenue.toFixed(), profit: profit.toFixed() };
}

function getHourlySeries({ time, today }: Books) {
  const getHourIndex = (instant: number) => Math.floor((instant - today.startTime) / HOUR_MS);
  return Array.from({ length: getHourIndex(time) + 1 }, (_, hourIndex) => ({
    date: new Date(today.startTime + hourIndex * HOUR_MS).toISOString(),
    ...sumEarnings(today.sales.filter((sale) => getHourIndex(sale.time) === hourIndex)),
  }));
}

/** The previous period ends at the current time of day, because today is incomplete too. */
function getPreviousEarnings(books: Books, period: ReportPeriod): Earnings {
  const endDate = getPreviousEndDate(period, books.today.date);
  const elapsedMs = books.time - books.today.startTime;
  return sumEarnings(
    getPeriodDays(books, period, endDate).flatMap<Earnings>((day) =>
      day.date === endDate
        ? day.sales.filter((sale) => sale.time - day.startTime <= elapsedMs)
        : getDayEarnings(day),
    ),
  );
}

export function createReport(books: Books, period: ReportPeriod) {
  const days = getPeriodDays(books, period);
  const series = period === 'today' ? getHourlySeries(books) : days.map(getDayEarnings);
  const previous = getPreviousEarnings(books, period);
  return {
    period,
    ...sumEarnings(series),
    salesCount: days.reduce((count, day) => count + day.sales.length, 0),
    prevRevenue: previous.revenue,
    prevProfit: previous.profit,
    series,
    topProducts: [...getSoldQuantities(books, period)]
      .filter(([, quantity]) => quantity > 0)
      .sort((left, right) => right[1] - left[1])
      .slice(0, TOP_PRODUCT_COUNT)
      .map(([{ id, name }, quantity]) => ({ productId: id, name, qty: String(quantity) })),
  };
}

export function createSnapshot({ customers, pendingOrders, time, today }: Books) {
  return {
    ...getDayEarnings(today),
    salesTotal: sumDecimals(today.sales.map((sale) => sale.total)),
    salesCount: today.sales.length,
    expenses: today.expenses,
    customerDuesTotal: sumDecimals(customers.map(({ balance }) => balance).filter(isPositive)),
    pendingPoCount: pendingOrders.size,
    generatedAt: new Date(time).toISOString(),
  };
}
