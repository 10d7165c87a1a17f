import { z } from 'zod';

import type { ErrorCode, Issue } from '@contract/pos/responses';

/** A failure that the POS API reports to its caller. */
export class PosError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly issues?: Issue[],
  ) {
    super(message);
  }
}

function createIssueError(code: ErrorCode, issues: Issue[]): PosError {
  const [summary] = issues.map(({ path, message }) => (path ? `${path}: ${message}` : message));
  const suffix = issues.length > 1 ? ` (and ${issues.length - 1} more)` : '';
  return new PosError(code, `${summary}${suffix}`, issues);
}

export function assertNoIssues(code: ErrorCode, issues: Issue[]): void {
  if (issues.length > 0) throw createIssueError(code, issues);
}

/** Parses `input`, or throws an `invalid-request` error that names every invalid path. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.flatMap((issue) =>
    issue.code === 'unrecognized_keys'
      ? issue.keys.map((key) => ({ path: [...issue.path, key], message: 'Unknown key' }))
      : [{ path: issue.path, message: issue.message }],
  );
  throw createIssueError(
    'invalid-request',
    issues.map(({ path, message }) => ({ path: z.core.toDotPath(path), message })),
  );
}
