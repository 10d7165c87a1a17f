import type { Services } from '@/services';
import type { Backend } from '@/services/backend';
import type { SharedFile } from '@/services/sharing';

import { createFakeCamera } from './fakeCamera';
import { createFakePush } from './fakePush';
import { createListeners } from './listeners';
import { createMemoryFileStore, createMemoryKeyValueStore } from './memoryStorage';

function createFakeDevice() {
  const device = {
    name: 'Test phone',
    locale: 'en-US',
    appVersion: '1.0.0',
    settingsOpenCount: 0,
    async openSettings() {
      device.settingsOpenCount++;
    },
  };
  return device;
}

function createFakeNetwork() {
  const changes = createListeners<boolean>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    onChange: changes.addListener,
    setOnline(value: boolean) {
      isOnline = value;
      changes.emitValue(value);
    },
  };
}

function createFakeSharing() {
  const sharing = {
    sharedFiles: [] as (Omit<SharedFile, 'chunks'> & { text: string })[],
    async shareFile({ chunks, ...file }: SharedFile) {
      let text = '';
      for await (const chunk of chunks) text += chunk;
      sharing.sharedFiles.push({ ...file, text });
    },
    sharedMessages: [] as string[],
    async shareMessage(message: string) {
      sharing.sharedMessages.push(message);
    },
    async deleteSharedFiles(branchId: string) {
      sharing.sharedFiles = sharing.sharedFiles.filter((file) => file.branchId !== branchId);
    },
  };
  return sharing;
}

function createFakeBackground() {
  const background = {
    isEnabled: false,
    runJob: (): Promise<void> => Promise.reject(new Error('defineJob was not called')),
    defineJob(job: () => Promise<void>) {
      background.runJob = job;
    },
    async setEnabled(isEnabled: boolean) {
      background.isEnabled = isEnabled;
    },
  };
  return background;
}

function createFakeScreenLock() {
  const screenLock = {
    hasEnrollment: true,
    /** The result of the system prompt. */
    promptResult: true,
    isSwitcherHidden: false,
    isEnrolled: async (): Promise<boolean> => screenLock.hasEnrollment,
    authenticateUser: async (): Promise<boolean> => screenLock.promptResult,
    async setSwitcherHidden(isHidden: boolean) {
      screenLock.isSwitcherHidden = isHidden;
    },
  };
  return screenLock;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Creates one phone. Passing the same object to a second runtime is a relaunch. */
export function createFakeServices(backend: Backend) {
  return {
    backend,
    background: createFakeBackground(),
    camera: createFakeCamera(),
    device: createFakeDevice(),
    files: createMemoryFileStore(),
    keyValueStore: createMemoryKeyValueStore(),
    network: createFakeNetwork(),
    push: createFakePush(),
    screenLock: createFakeScreenLock(),
    secureStore: createMemoryKeyValueStore(),
    sharing: createFakeSharing(),
  } satisfies Services;
}
