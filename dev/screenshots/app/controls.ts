import { router, type Href } from 'expo-router';

import type { CameraPermission } from '@/services/camera';
import type { NotificationPermission } from '@/services/push';
import type { CollectionName } from '@contract/collections';
import type { BranchPatch } from '@contract/pos/branchPatch';
import type { PublishRequestBody } from '@contract/pos/publishRequest';

import type { FakeServices } from '../../../test/fakes/fakeServices';
import type { PhoneRequest } from '../../../test/fakes/memoryServerNetwork';
import type { RestoredServer } from '../states/serverSnapshot';

/** An omitted field matches every request. */
interface RequestFilter extends Partial<PhoneRequest> {
  /** The number of matching requests that succeed first. */
  afterCount?: number;
}

export type PageControls = ReturnType<typeof createPageControls>;

const neverSettle = () => new Promise<never>(() => {});
const rejectCall = () => Promise.reject(new Error('The scenario made this call fail'));

/** Every `branchId` defaults to the first branch of the starting state. */
export function createPageControls({ server, getPos }: RestoredServer, services: FakeServices) {
  function interceptRequests(filter: RequestFilter, handleRequest: () => Promise<never>): void {
    let matchCount = 0;
    server.setRequestHook((request) => {
      const isMatch = (['method', 'collection', 'branchId'] as const).every(
        (field) => !filter[field] || filter[field] === request[field],
      );
      if (isMatch && ++matchCount > (filter.afterCount ?? 0)) return handleRequest();
    });
  }

  const scanText = (text: string) => services.camera.getViewfinder().onScan(text);

  return {
    openRoute: (href: Href) => router.push(href),

    setOnline(isOnline: boolean) {
      server.setReachable(isOnline);
      services.network.setOnline(isOnline);
    },
    /** Each of these three replaces the previous filter. */
    failRequests: (filter: RequestFilter = {}) => interceptRequests(filter, rejectCall),
    hangRequests: (filter: RequestFilter = {}) => interceptRequests(filter, neverSettle),
    allowRequests: () => server.setRequestHook(null),

    publishRecords: (body: PublishRequestBody, branchId?: string) => getPos(branchId).publish(body),
    /** Stores a record that the phone cannot validate. */
    writeInvalidRecord: (name: CollectionName, branchId?: string) =>
      getPos(branchId).writeRawDocument(name, { id: 'invalid' }),
    updateBranch: (patch: BranchPatch, branchId?: string) => getPos(branchId).updateBranch(patch),
    revokeDevice(branchId?: string) {
      const pos = getPos(branchId);
      for (const { id } of pos.listDevices()) pos.revokeDevice(id);
    },

    scanText,
    scanValidCode: (branchId?: string) =>
      scanText(JSON.stringify(getPos(branchId).createPairingCode())),
    scanExpiredCode: () =>
      scanText(JSON.stringify({ ...getPos().createPairingCode(), code: 'expired', exp: 1 })),
    failCamera: () => services.camera.getViewfinder().onError(),

    /** `promptResult` is the user's answer when the app then asks. */
    setCameraPermission(permission: CameraPermission, promptResult = permission) {
      Object.assign(services.camera, { permission, promptResult });
    },
    setNotificationPermission(permission: NotificationPermission, promptResult = permission) {
      Object.assign(services.push, { permission, promptResult });
    },
    setScreenLockResult(result: 'success' | 'failure' | 'notEnrolled') {
      services.screenLock.hasEnrollment = result !== 'notEnrolled';
      services.screenLock.promptResult = result === 'success';
    },
    tapNotification: services.push.emitTap,

    /** The app keeps the files that it has read in memory, so call these two before launch. */
    failFileReads: () => void (services.files.readFile = rejectCall),
    hangFileReads: () => void (services.files.readFile = neverSettle),
  };
}
