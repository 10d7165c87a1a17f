import { branchProfileSchema, type BranchDocument, type BranchProfile } from '@contract/branch';
import type { Instant } from '@contract/fields';
import { branchPatchSchema } from '@contract/pos/branchPatch';

import { assertNoIssues, parseInput } from './posError';
import { toInstant } from './time';

const FIXED_FIELDS = ['id', 'currency'] as const;

/** Validates `profile`, in which `dayStartHour` and `largeSaleThreshold` have defaults. */
export function createBranchDocument(
  profile: Partial<BranchProfile>,
  time: number,
): BranchDocument {
  return {
    ...parseInput(branchProfileSchema, { dayStartHour: 0, largeSaleThreshold: '0', ...profile }),
    createdAt: toInstant(time),
    updatedAt: toInstant(time),
    lastPublishedAt: null,
    collectionUpdatedAt: {},
  };
}

/**
 * Increases with every commit, even when the clocks of two instances disagree. Firestore's
 * `serverTimestamp()` is request time, so a phone's cursor would skip a commit that finishes late.
 */
export function getNextUpdatedAt(branch: BranchDocument, time: number): Instant {
  return toInstant(Math.max(time, Date.parse(branch.updatedAt) + 1));
}

/** Applies the body of `PATCH /v1/branch`, or throws a PosError. */
export function applyBranchPatch(
  branch: BranchDocument,
  body: unknown,
  time: number,
): BranchDocument {
  const patched = { ...branch, ...parseInput(branchPatchSchema, body) };
  const issues = FIXED_FIELDS.filter((field) => patched[field] !== branch[field]).map((field) => ({
    path: field,
    message: `The value is fixed at "${branch[field]}"`,
  }));
  assertNoIssues('invalid-request', issues);
  return { ...patched, updatedAt: getNextUpdatedAt(branch, time) };
}
