import { RefusalError, type Backend } from '@/services/backend';
import type { BranchProfile } from '@contract/branch';

import { createBranchDocument } from '../../functions/src/branchDocument';
import { createDeviceDocument, isRedeemable } from '../../functions/src/pairingRules';
import { BranchState, createMemoryPos, type MemoryPos } from './memoryServerBranch';
import { createMemoryNetwork } from './memoryServerNetwork';
import { openMemorySession } from './memoryServerSession';
import { DEFAULT_BRANCH } from './recordBuilders';

export type { MemoryPos };

/** The server without Firebase: the production publish and pairing logic over in-memory storage. */
export function createMemoryServer({ getTime = () => Date.now() } = {}) {
  const branches = new Map<string, BranchState>();
  const network = createMemoryNetwork();
  let idCount = 0;
  const createId = (prefix: string) => `${prefix}-${++idCount}`;

  const backend: Backend = {
    async redeemPairing({ branchId, code, deviceName }) {
      await network.sendRequest({ method: 'redeemPairing', branchId });
      const state = branches.get(branchId);
      const codeState = state?.pairingCodes.get(code);
      if (!state || !codeState) throw new RefusalError('invalid');
      if (!isRedeemable(codeState, getTime())) throw new RefusalError('expired');
      codeState.isUsed = true;
      const deviceToken = createId('device-token');
      state.devices.set(
        deviceToken,
        createDeviceDocument(createId('device'), deviceName, getTime()),
      );
      return { deviceToken, customToken: createId('custom-token'), branch: state.document };
    },
    async unpairDevice({ branchId, deviceToken }) {
      await network.sendRequest({ method: 'unpairDevice', branchId });
      branches.get(branchId)?.devices.delete(deviceToken);
      network.notifyListeners();
    },
    openSession: (credentials) => openMemorySession(credentials, branches, network),
  };

  return {
    backend,
    /** Every request of a phone, failed ones too. A listener is not a request. */
    requests: network.requests,
    setRequestHook: network.setRequestHook,
    setReachable: network.setReachable,
    /** An `id` that exists replaces that branch with an empty one, which has no devices. */
    createBranch(overrides: Partial<BranchProfile> = {}): MemoryPos {
      const profile = { ...DEFAULT_BRANCH, id: createId('branch'), ...overrides };
      const state = new BranchState(createBranchDocument(profile, getTime()));
      branches.set(profile.id, state);
      network.notifyListeners();
      return createMemoryPos(state, { getTime, createId, onChange: network.notifyListeners });
    },
  };
}
