import { branchProfileSchema, type BranchProfile } from '@contract/branch';
import { COLLECTION_NAMES } from '@contract/collections';
import type { PublishRequestBody } from '@contract/pos/publishRequest';

import { createMemoryServer } from '../../../test/fakes/memoryServer';
import { buildSnapshot } from '../../../test/fakes/recordBuilders';
import { createShop } from '../../pos/createShop';
import { DEMO_BRANCHES, type DemoBranch } from '../../pos/demoBranches';
import { START_TIME } from '../clock';
import { EXTREME_PROFILE, EXTREME_REQUEST } from './extremeBranch';
import type { BranchSnapshot } from './serverSnapshot';

const GENERATOR_SEED = 1;
const [HARBOR_STREET, NAKANO, WATERFRONT] = DEMO_BRANCHES;

function publishBranch(profile: BranchProfile, requests: PublishRequestBody[]): BranchSnapshot {
  const pos = createMemoryServer({ getTime: () => START_TIME }).createBranch(profile);
  for (const request of requests) pos.publish(request);
  const collections = COLLECTION_NAMES.map((name) => ({ name, documents: pos.getDocuments(name) }));
  return { profile, collections };
}

/** Returns a getter that publishes the branch on its first call. */
function defineBranch(profile: BranchProfile, createRequests: () => PublishRequestBody[]) {
  let snapshot: BranchSnapshot | undefined;
  return () => (snapshot ??= publishBranch(branchProfileSchema.parse(profile), createRequests()));
}

function defineDemoBranch(branch: DemoBranch) {
  return defineBranch(branch, () =>
    createShop({ branch, seed: GENERATOR_SEED, now: START_TIME }).getBackfillRequests(),
  );
}

export const getHarborStreet = defineDemoBranch(HARBOR_STREET);
export const getNakano = defineDemoBranch(NAKANO);
export const getWaterfront = defineDemoBranch(WATERFRONT);
export const getMillRoad = defineDemoBranch({
  ...HARBOR_STREET,
  id: 'mill-road',
  name: 'Mill Road',
  size: NAKANO.size,
});
export const getExtremeBranch = defineBranch(EXTREME_PROFILE, () => [EXTREME_REQUEST]);
export const getUnpublishedBranch = defineBranch(HARBOR_STREET, () => []);
export const getEmptyBranch = defineBranch(HARBOR_STREET, () => [
  {
    snapshot: buildSnapshot({
      salesTotal: '0',
      salesCount: 0,
      revenue: '0',
      profit: '0',
      expenses: '0',
      customerDuesTotal: '0',
      pendingPoCount: 0,
    }),
  },
]);
