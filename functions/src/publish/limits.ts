import { COLLECTION_NAMES } from '@contract/collections';
import { MAX_CHANGE_COUNT } from '@contract/pos/publishRequest';

import { assertNoIssues, PosError } from '../posError';

const MAX_SALE_LINE_COUNT = 5000;
/** Leaves room in Firestore's 1 MiB for the server's fields and the storage overhead of each line. */
const MAX_RECORD_BYTES = 950_000;

function getProperty(value: unknown, key: string): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

function getArray(value: unknown, key: string): unknown[] {
  const property = getProperty(value, key);
  return Array.isArray(property) ? property : [];
}

/** Reads only array lengths of the unvalidated `body`, so that an oversized request fails quickly. */
export function assertCountLimits(body: unknown): void {
  const deletedIds = getProperty(body, 'deletedIds');
  const changeCount = COLLECTION_NAMES.reduce(
    (count, name) => count + getArray(body, name).length + getArray(deletedIds, name).length,
    getProperty(body, 'snapshot') ? 1 : 0,
  );
  if (changeCount > MAX_CHANGE_COUNT) {
    throw new PosError(
      'limit-exceeded',
      `The request has ${changeCount} records and deletions; the limit is ${MAX_CHANGE_COUNT}`,
    );
  }

  const issues = getArray(body, 'sales').flatMap((sale, index) => {
    const lineCount = getArray(sale, 'lines').length;
    const message = `The sale has ${lineCount} lines; the limit is ${MAX_SALE_LINE_COUNT}`;
    return lineCount > MAX_SALE_LINE_COUNT ? [{ path: `sales[${index}].lines`, message }] : [];
  });
  assertNoIssues('limit-exceeded', issues);
}

/** Takes validated records, because unknown fields are dropped and do not count. */
export function assertRecordSizes(changes: { path: string; record: object | null }[]): void {
  const encoder = new TextEncoder();
  const issues = changes.flatMap(({ path, record }) => {
    const byteCount = encoder.encode(JSON.stringify(record)).length;
    const message = `The record has ${byteCount} bytes; the limit is ${MAX_RECORD_BYTES}, to fit a 1 MiB document`;
    return byteCount > MAX_RECORD_BYTES ? [{ path, message }] : [];
  });
  assertNoIssues('limit-exceeded', issues);
}
