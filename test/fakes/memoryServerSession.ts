import { RefusalError, type BranchSession } from '@/services/backend';
import { pushRegistrationSchema, type DeviceCredentials } from '@contract/callables';
import type { CollectionName } from '@contract/collections';

import type { BranchState } from './memoryServerBranch';
import type { MemoryNetwork, PhoneRequest } from './memoryServerNetwork';

export function openMemorySession(
  { branchId, deviceToken }: DeviceCredentials,
  branches: Map<string, BranchState>,
  network: MemoryNetwork,
): BranchSession {
  const unsubscribers: (() => void)[] = [];

  function authorizeDevice() {
    const state = branches.get(branchId);
    const device = state?.devices.get(deviceToken);
    if (!state || !device) throw new RefusalError('revoked');
    return { state, device };
  }

  async function sendRequest(method: PhoneRequest['method'], collection?: CollectionName) {
    await network.sendRequest({ method, branchId, ...(collection && { collection }) });
    return authorizeDevice();
  }

  async function queryCollection(method: PhoneRequest['method'], name: CollectionName) {
    return (await sendRequest(method, name)).state.getCollection(name);
  }

  return {
    getBranch: async () => (await sendRequest('getBranch')).state.document,
    getPage: async (name, after, pageSize) =>
      (await queryCollection('getPage', name)).getPage(after, pageSize),
    countDocuments: async (name, after) =>
      (await queryCollection('countDocuments', name)).countAfter(after),
    async getSalesOfDay(businessDate) {
      const { documents } = await queryCollection('getSalesOfDay', 'sales');
      return documents.filter(
        ({ data }) => 'businessDate' in data && data.businessDate === businessDate,
      );
    },
    watchBranch(onChange, onError) {
      const readBranch = () => authorizeDevice().state.document;
      const unsubscribe = network.addListener(readBranch, onChange, onError);
      unsubscribers.push(unsubscribe);
      return unsubscribe;
    },
    async registerPush(registration) {
      const { device } = await sendRequest('registerPush');
      device.pushRegistration = pushRegistrationSchema.parse(registration);
    },
    async unregisterPush() {
      const { device } = await sendRequest('unregisterPush');
      device.pushRegistration = null;
    },
    close: async () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
