import { mock } from 'node:test';

import { createRuntime } from '@/stores/runtime';
import type { CollectionName } from '@contract/collections';
import type { RecordOf } from '@contract/documents';

import { createFakeServices } from '../../../test/fakes/fakeServices';
import { START_TIME } from '../clock';
import {
  getEmptyBranch,
  getExtremeBranch,
  getHarborStreet,
  getMillRoad,
  getNakano,
  getUnpublishedBranch,
  getWaterfront,
} from './branches';
import { restoreServer, type BranchSnapshot } from './serverSnapshot';
import { saveStorage, type StorageSnapshot } from './storageSnapshot';

interface StateDefinition {
  /** How far the phone has come with each of the server's branches. */
  stage: 'unpaired' | 'paired' | 'synced';
  branchGetters: (() => BranchSnapshot)[];
}

const STATE_DEFINITIONS = {
  unpaired: { stage: 'unpaired', branchGetters: [getHarborStreet] },
  noCache: { stage: 'paired', branchGetters: [getHarborStreet] },
  synced: { stage: 'synced', branchGetters: [getHarborStreet] },
  allSynced: { stage: 'synced', branchGetters: [getHarborStreet, getNakano, getWaterfront] },
  sharedCurrency: { stage: 'synced', branchGetters: [getHarborStreet, getMillRoad] },
  extreme: { stage: 'synced', branchGetters: [getExtremeBranch] },
  empty: { stage: 'synced', branchGetters: [getEmptyBranch] },
  unpublished: { stage: 'synced', branchGetters: [getUnpublishedBranch] },
} satisfies Record<string, StateDefinition>;

export type StateName = keyof typeof STATE_DEFINITIONS;

export interface StartingState {
  branches: BranchSnapshot[];
  pairedBranchIds: string[];
  storage: StorageSnapshot;
}

/** Pairs and syncs through the app's own runtime, so that the storage is what a phone would hold. */
export async function buildStartingState(name: StateName): Promise<StartingState> {
  const { stage, branchGetters } = STATE_DEFINITIONS[name];
  mock.timers.enable({ apis: ['Date'], now: START_TIME });
  try {
    const branches = branchGetters.map((getBranch) => getBranch());
    const pairedBranchIds = stage === 'unpaired' ? [] : branches.map(({ profile }) => profile.id);
    const { server, getPos } = restoreServer(branches);
    const services = createFakeServices(server.backend);
    const runtime = createRuntime(services);
    await runtime.loadState();
    for (const id of pairedBranchIds) {
      await runtime.branches.getState().pairBranch(JSON.stringify(getPos(id).createPairingCode()));
      if (stage === 'synced') await runtime.sync.getState().syncBranch(id);
      if (runtime.sync.getState().activityByBranchId[id]?.failureCount) {
        throw new Error(`Branch "${id}" of the starting state "${name}" failed to sync`);
      }
    }
    return { branches, pairedBranchIds, storage: saveStorage(services) };
  } finally {
    mock.timers.reset();
  }
}

export function createRecordGetter({ branches }: StartingState) {
  return <Name extends CollectionName>(name: Name, branchId?: string) => {
    const branch = branches.find(({ profile }) => !branchId || profile.id === branchId);
    const collection = branch?.collections.find((each) => each.name === name);
    if (!collection) throw new Error(`The starting state has no branch "${branchId}"`);
    // A starting state has no tombstones.
    return collection.documents as RecordOf<Name>[];
  };
}
