import type { BranchProfile } from '@contract/branch';
import { COLLECTION_NAMES, SNAPSHOT_ID, type CollectionName } from '@contract/collections';
import {
  createPublishRequestSchema,
  type PosRecord,
  type PublishRequest,
} from '@contract/pos/publishRequest';
import type { Issue } from '@contract/pos/responses';

import { assertNoIssues, parseInput } from '../posError';
import { assertCountLimits, assertRecordSizes } from './limits';
import type { Change, Publication } from './types';

/** Validates the body of `POST /v1/records`, or throws a PosError. */
export function parsePublication(
  body: unknown,
  branch: Pick<BranchProfile, 'id' | 'timeZone'>,
): Publication {
  assertCountLimits(body);
  const request = parseInput(createPublishRequestSchema(branch), body);
  const changes = COLLECTION_NAMES.flatMap((collection) => listChanges(request, collection));
  assertNoIssues('invalid-request', findIdentityIssues(changes, branch.id));
  assertRecordSizes(changes);
  return { isBackfill: request.isBackfill ?? false, changes: replaceLoneSurrogates(changes) };
}

function listChanges(request: PublishRequest, collection: CollectionName): Change[] {
  if (collection === 'snapshot') {
    const record = request.snapshot;
    return record ? [{ collection, id: SNAPSHOT_ID, path: collection, record }] : [];
  }
  const upserts = (request[collection] ?? []).map((record, index) => {
    // TypeScript cannot correlate `collection` with the type of `request[collection]`.
    return {
      collection,
      id: getRecordId(record),
      path: `${collection}[${index}]`,
      record,
    } as Change;
  });
  const deletions = (request.deletedIds?.[collection] ?? []).map((id, index) => ({
    collection,
    id,
    path: `deletedIds.${collection}[${index}]`,
    record: null,
  }));
  return [...upserts, ...deletions];
}

function getRecordId(record: PosRecord<Exclude<CollectionName, 'snapshot'>>): string {
  if ('id' in record) return record.id;
  return 'period' in record ? record.period : record.date;
}

function findIdentityIssues(changes: Change[], branchId: string): Issue[] {
  const issues: Issue[] = [];
  const firstPathByKey = new Map<string, string>();
  for (const { collection, id, path, record } of changes) {
    const idPath = record && 'id' in record ? `${path}.id` : path;
    const key = `${collection}/${id}`;
    const firstPath = firstPathByKey.get(key);
    if (firstPath) issues.push({ path: idPath, message: `The id "${id}" repeats ${firstPath}` });
    else firstPathByKey.set(key, path);

    if (!id.isWellFormed()) {
      issues.push({ path: idPath, message: 'The id contains a lone UTF-16 surrogate' });
    }
    if ((record?.branchId ?? branchId) !== branchId) {
      const message = `Expected "${branchId}", the branch of the API key`;
      issues.push({ path: `${path}.branchId`, message });
    }
  }
  return issues;
}

/** A column limit can truncate text inside a surrogate pair, which Firestore's UTF-8 cannot encode. */
function replaceLoneSurrogates(changes: Change[]): Change[] {
  return JSON.parse(
    JSON.stringify(changes, (_key, value: unknown) =>
      typeof value === 'string' ? value.toWellFormed() : value,
    ),
  );
}
