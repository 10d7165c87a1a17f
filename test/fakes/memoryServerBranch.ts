import type { BranchDocument } from '@contract/branch';
import type { PairingPayload } from '@contract/callables';
import type { CollectionName } from '@contract/collections';
import type { BranchPatch } from '@contract/pos/branchPatch';
import type { PublishRequestBody } from '@contract/pos/publishRequest';
import type { PublishResponse } from '@contract/pos/responses';

import { applyBranchPatch, getNextUpdatedAt } from '../../functions/src/branchDocument';
import {
  createPairingPayload,
  getDeviceThreshold,
  type DeviceDocument,
  type PairingCodeState,
} from '../../functions/src/pairingRules';
import { parsePublication } from '../../functions/src/publish/parsePublication';
import { planPublish } from '../../functions/src/publish/planPublish';
import type { StoredDocument } from '../../functions/src/publish/types';
import { MemoryCollection } from './memoryServerCollection';

/** The desktop's side of one branch. An invalid body throws the PosError of the real API. */
export interface MemoryPos {
  branchId: string;
  publish(body: PublishRequestBody): PublishResponse;
  updateBranch(patch: BranchPatch): void;
  createPairingCode(): PairingPayload;
  listDevices(): DeviceDocument[];
  revokeDevice(id: string): void;
  /** Records and tombstones, in sync order. */
  getDocuments<Name extends CollectionName>(name: Name): StoredDocument<Name>[];
  /** Stores `data` without validation, under the next `updatedAt`. */
  writeRawDocument(name: CollectionName, data: { id: string; [field: string]: unknown }): void;
}

/** What Firestore holds for one branch. */
export class BranchState {
  /** By device token. */
  readonly devices = new Map<string, DeviceDocument>();
  readonly pairingCodes = new Map<string, PairingCodeState>();
  private readonly collections: Partial<Record<CollectionName, MemoryCollection>> = {};

  constructor(public document: BranchDocument) {}

  getCollection(name: CollectionName): MemoryCollection {
    return (this.collections[name] ??= new MemoryCollection());
  }
}

interface MemoryPosOptions {
  getTime(): number;
  createId(prefix: string): string;
  onChange(): void;
}

export function createMemoryPos(
  state: BranchState,
  { getTime, createId, onChange }: MemoryPosOptions,
): MemoryPos {
  const branchId = state.document.id;

  function commitBranch(document: BranchDocument) {
    state.document = document;
    onChange();
  }

  return {
    branchId,
    publish(body) {
      const plan = planPublish(parsePublication(body, state.document), {
        branch: state.document,
        getStoredData: ({ collection, id }) => state.getCollection(collection).getData(id),
        deviceThresholds: [...state.devices.values()].map(getDeviceThreshold),
        time: getTime(),
      });
      for (const { collection, data } of plan.writes) state.getCollection(collection).setData(data);
      commitBranch(plan.branch);
      return plan.response;
    },
    updateBranch: (patch) => commitBranch(applyBranchPatch(state.document, patch, getTime())),
    createPairingCode() {
      const payload = createPairingPayload(branchId, createId('code'), getTime());
      state.pairingCodes.set(payload.code, { exp: payload.exp, isUsed: false });
      return payload;
    },
    listDevices: () => [...state.devices.values()].map((device) => ({ ...device })),
    revokeDevice(id) {
      const [deviceToken] = [...state.devices].find(([, device]) => device.id === id) ?? [];
      if (!deviceToken) throw new Error(`Branch "${branchId}" has no device "${id}"`);
      state.devices.delete(deviceToken);
      onChange();
    },
    getDocuments: <Name extends CollectionName>(name: Name) =>
      // The type holds for every document except those of writeRawDocument.
      state.getCollection(name).documents.map(({ data }) => data as StoredDocument<Name>),
    writeRawDocument(name, data) {
      const updatedAt = getNextUpdatedAt(state.document, getTime());
      const collectionUpdatedAt = { ...state.document.collectionUpdatedAt, [name]: updatedAt };
      state.getCollection(name).setData({ ...data, updatedAt });
      commitBranch({ ...state.document, updatedAt, collectionUpdatedAt });
    },
  };
}
