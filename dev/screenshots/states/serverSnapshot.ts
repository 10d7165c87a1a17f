import type { BranchProfile } from '@contract/branch';
import type { CollectionName } from '@contract/collections';

import { createMemoryServer, type MemoryPos } from '../../../test/fakes/memoryServer';
import { START_TIME } from '../clock';

/** Each restored document advances `updatedAt` by 1 ms, which must stay before `START_TIME`. */
const RESTORE_TIME = START_TIME - 60_000;

export interface BranchSnapshot {
  profile: BranchProfile;
  collections: { name: CollectionName; documents: { id: string }[] }[];
}

/**
 * Creates a memory server that holds `snapshots`. Cursors and device tokens depend only on the order
 * of the calls, so storage that was synced in Node matches the server that a page restores.
 */
export function restoreServer(snapshots: BranchSnapshot[]) {
  let getTime = () => RESTORE_TIME;
  const server = createMemoryServer({ getTime: () => getTime() });
  const desktops = snapshots.map(({ profile, collections }) => {
    const pos = server.createBranch(profile);
    for (const { name, documents } of collections) {
      for (const document of documents) pos.writeRawDocument(name, document);
    }
    // A heartbeat sets `lastPublishedAt`.
    if (collections.some(({ documents }) => documents.length > 0)) pos.publish({});
    return pos;
  });
  getTime = () => Date.now();

  /** `branchId` defaults to the first branch. */
  function getPos(branchId?: string): MemoryPos {
    const pos = desktops.find((desktop) => !branchId || desktop.branchId === branchId);
    if (!pos) throw new Error(`The starting state has no branch "${branchId}"`);
    return pos;
  }

  return { server, getPos };
}

export type RestoredServer = ReturnType<typeof restoreServer>;
