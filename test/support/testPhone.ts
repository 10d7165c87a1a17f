import { listPartitionKeys } from '@/cache/reading';
import { findBranch } from '@/stores/branchStore';
import { createRuntime } from '@/stores/runtime';

import { createFakeServices } from '../fakes/fakeServices';
import { createMemoryServer } from '../fakes/memoryServer';

const cleanups = [];
afterEach(() => cleanups.splice(0).forEach((cleanup) => cleanup()));

export function closeConnections(runtime) {
  runtime.branches.getState().branches.forEach(({ connection }) => connection.close());
}

/** Launches the app's stores on `services`, with no view, timer or listener. */
export async function launchRuntime(services) {
  const runtime = createRuntime(services);
  await runtime.loadState();
  cleanups.push(() => closeConnections(runtime));
  return runtime;
}

/** Starts the timers and listeners of `runtime` until the test ends. */
export function startEffects(runtime) {
  cleanups.unshift(runtime.startEffects());
}

/** Runs the pending promise callbacks and the timers that are due. Requires fake timers. */
export const flushTasks = () => jest.advanceTimersByTimeAsync(0);

export const getBranch = (runtime, pos) => findBranch(runtime.branches.getState(), pos.branchId);
export const syncBranch = (runtime, pos) => runtime.sync.getState().syncBranch(pos.branchId);

export async function pairBranch(runtime, pos) {
  const codeText = JSON.stringify(await pos.createPairingCode());
  const result = await runtime.branches.getState().pairBranch(codeText);
  if ('failure' in result) throw new Error(`pairBranch returned failure "${result.failure}"`);
}

/** Leaves `services` as a phone that has paired and synced `posList`, with the first one active. */
export async function preparePhone(services, posList, settings = {}) {
  const runtime = await launchRuntime(services);
  await runtime.settings
    .getState()
    .updateSettings({ activeBranchId: posList[0].branchId, ...settings });
  for (const pos of posList) {
    await pairBranch(runtime, pos);
    await syncBranch(runtime, pos);
  }
  return runtime;
}

/** Creates a memory server with one branch that has published `records`, and a synced phone. */
export async function createSyncedPhone(records = {}, { branch = {}, settings = {} } = {}) {
  const server = createMemoryServer();
  const pos = server.createBranch(branch);
  pos.publish({ isBackfill: true, ...records });
  const services = createFakeServices(server.backend);
  const runtime = await preparePhone(services, [pos], settings);
  server.requests.length = 0;
  return { server, pos, services, runtime };
}

/** Creates a synced phone, starts its effects and awaits its launch sync. Requires fake timers. */
export async function createRunningPhone(records = {}, options = {}) {
  const phone = await createSyncedPhone(records, options);
  startEffects(phone.runtime);
  await flushTasks();
  phone.server.requests.length = 0;
  return phone;
}

export async function readCachedRecords(cache, name) {
  const keys = listPartitionKeys(cache, name);
  return (await Promise.all(keys.map((key) => cache.readPartition(name, key)))).flat();
}

export async function readCachedIds(runtime, pos, name) {
  const records = await readCachedRecords(getBranch(runtime, pos).cache, name);
  return records.map(({ id }) => id).sort();
}

/** Blocks each request that `isMatch` accepts. `blocked` resolves when the first one arrives. */
export function blockRequests(server, isMatch) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  const blocked = new Promise((resolve) =>
    server.setRequestHook((request) => {
      if (!isMatch(request)) return;
      resolve(request);
      return released;
    }),
  );
  return { blocked, releaseRequests };
}

export function failRequests(server, isMatch = (_request) => true) {
  server.setRequestHook((request) => {
    if (isMatch(request)) throw new Error(`Injected failure of ${request.method}`);
  });
}

export const getDaysAgo = (dayCount) => new Date(Date.now() - dayCount * 86_400_000).toISOString();
