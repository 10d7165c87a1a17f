const TAB_SIZE = 8;
/** Hangul, kana, Han and full-width forms, to which a receipt printer gives two columns. */
const WIDE_RUN = /([\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\uff01-\uff60\uffe0-\uffe6]+)/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Every ASCII control character except tab, line feed and carriage return. */
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f]/g;

interface ReceiptLayout {
  lines: string[];
  columnCount: number;
}

function countColumns(text: string): number {
  return text.replace(COMBINING_MARKS, '').replace(WIDE_RUN, '$1$1').length;
}

function expandTabs(line: string): string {
  return line
    .split('\t')
    .reduce((text, cell) => text + ' '.repeat(TAB_SIZE - (countColumns(text) % TAB_SIZE)) + cell);
}

/** Splits `line` into runs. Those at odd indexes consist of two-column characters. */
export function splitWideRuns(line: string): string[] {
  return line.split(WIDE_RUN);
}

/** Returns the printable lines of `receiptText`, without blank lines at either end. */
export function layOutReceipt(receiptText: string): ReceiptLayout {
  const text = receiptText
    .replace(CONTROL_CHARACTERS, '')
    .replace(/^\s*[\r\n]/, '')
    .trimEnd();
  const lines = text ? text.split(/\r\n?|\n/).map((line) => expandTabs(line.trimEnd())) : [];
  const columnCount = lines.reduce((count, line) => Math.max(count, countColumns(line)), 0);
  return { lines, columnCount };
}
