import Papa from 'papaparse';

import type { BranchProfile } from '@contract/branch';
import { formatLocalTime } from '@contract/businessDate';
import type { Sale } from '@contract/documents';

import { getBalanceDue } from './salePayment';
import type { CustomerIndex } from './saleSearch';
import { getCustomerLabel, STATUS_LABELS } from './saleSummary';
import { getNetTax, getNetTotal } from './saleTotals';

interface CsvContext extends Pick<BranchProfile, 'currency' | 'timeZone'> {
  customers: CustomerIndex;
}

const NEWLINE = '\r\n';

/** A spreadsheet shows such an integer exactly as it is written. */
const SHORT_INTEGER = /^[1-9]\d{0,10}$/;
/** Text that a spreadsheet converts to a formula, a number, a date, a boolean or an error value. */
const CONVERTED_PATTERNS = [
  /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/,
  /^[\s($€£¥.,]*\d[\d\s.,:/%)e+-]*([ap]m)?$/i,
  /^(?=.*\d)[\d\s.,/-]*(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)[\d\s.,:/-]*$/i,
  /^\s*(true|false|#n\/a|#[a-z/0]+[!?])\s*$/i,
];
/** A spreadsheet that splits at semicolons or tabs ignores quotes that follow a comma. */
const SEPARATOR_BEFORE_FORMULA = /[;\t\r\n](?=[ "]*[=+\-@＝＋－＠])/g;

/** Papa's `escapeFormulae` applies to every column, so it would turn negative amounts into text. */
function escapeText(text: string): string {
  const isConverted = CONVERTED_PATTERNS.some((pattern) => pattern.test(text));
  const escapedText = text.replace(SEPARATOR_BEFORE_FORMULA, "$&'");
  return isConverted && !SHORT_INTEGER.test(text) ? `'${escapedText}` : escapedText;
}

const COLUMNS: Record<string, (sale: Sale, context: CsvContext) => string> = {
  'Business day': (sale) => sale.businessDate,
  'Local time': (sale, { timeZone }) => formatLocalTime(sale.createdAt, timeZone),
  Number: (sale) => escapeText(sale.number),
  Customer: ({ customerId }, { customers }) =>
    escapeText(getCustomerLabel(customerId, customers.get(customerId)?.name)),
  Status: (sale) => STATUS_LABELS[sale.paymentStatus],
  Currency: (_sale, { currency }) => currency,
  Subtotal: (sale) => sale.subtotal,
  Discount: (sale) => sale.discount,
  Tax: (sale) => sale.tax,
  Total: (sale) => sale.total,
  Paid: (sale) => sale.paid,
  'Balance due': getBalanceDue,
  'Tax after refunds': getNetTax,
  'Total after refunds': getNetTotal,
};

const QUOTES_BY_COLUMN = Object.keys(COLUMNS).map((name) => ['Number', 'Customer'].includes(name));

function formatRows(rows: string[][], quotes: boolean[] = []): string {
  return Papa.unparse(rows, { newline: NEWLINE, quotes }) + NEWLINE;
}

/** Starts with the byte order mark, without which Excel does not read the file as UTF-8. */
export function formatCsvHeader(): string {
  return Papa.BYTE_ORDER_MARK + formatRows([Object.keys(COLUMNS)]);
}

export function formatCsvRows(sales: readonly Sale[], context: CsvContext): string {
  const cellGetters = Object.values(COLUMNS);
  const rows = sales.map((sale) => cellGetters.map((getCell) => getCell(sale, context)));
  return formatRows(rows, QUOTES_BY_COLUMN);
}
