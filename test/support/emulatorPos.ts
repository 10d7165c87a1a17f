import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import type { BranchProfile } from '@contract/branch';
import type { PairingPayload } from '@contract/callables';
import type { BranchPatch } from '@contract/pos/branchPatch';
import type { PublishRequestBody } from '@contract/pos/publishRequest';
import type { DeviceSummary, PublishResponse } from '@contract/pos/responses';

import { getAdminEnvironment, getPosApiUrl } from '../../dev/emulatorSettings';
import { createBranch } from '../../functions/src/branches';
import { DEFAULT_BRANCH } from '../fakes/recordBuilders';

export type EmulatorPos = Awaited<ReturnType<typeof createEmulatorPos>>;

export function getAdminFirestore(): Firestore {
  // A test must not reach a real project, even when Jest runs without test/run.ts.
  Object.assign(process.env, getAdminEnvironment());
  return getFirestore(getApps()[0] ?? initializeApp());
}

/** Sends `body` as it is, and resolves whatever the status. */
export function sendPosRequest(apiKey: string, method: string, path: string, body?: string) {
  return fetch(getPosApiUrl() + path, {
    method,
    headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' },
    body,
  });
}

/** Creates a branch on the emulators and returns its POS. A method rejects on any status but 200. */
export async function createEmulatorPos(overrides: Partial<BranchProfile> = {}) {
  const profile = { ...DEFAULT_BRANCH, ...overrides };
  const { branchId, apiKey } = await createBranch(getAdminFirestore(), profile);

  async function callApi<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await sendPosRequest(apiKey, method, path, JSON.stringify(body));
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text);
  }

  return {
    branchId,
    apiKey,
    publish: (body: PublishRequestBody) => callApi<PublishResponse>('POST', '/v1/records', body),
    updateBranch: (patch: BranchPatch) => callApi<BranchProfile>('PATCH', '/v1/branch', patch),
    createPairingCode: () => callApi<PairingPayload>('POST', '/v1/pairing-codes'),
    listDevices: async () =>
      (await callApi<{ devices: DeviceSummary[] }>('GET', '/v1/devices')).devices,
    revokeDevice: (id: string) => callApi<object>('DELETE', `/v1/devices/${id}`),
  };
}
