import type { Settings } from '@/domain/settings';
import { registerApp } from '@/registerApp';
import { createSettingsStore } from '@/stores/settingsStore';
import { createToastStore } from '@/stores/toastStore';

import { createFakeServices, type FakeServices } from '../../../test/fakes/fakeServices';
import { restoreServer } from '../states/serverSnapshot';
import type { StartingState, StateName } from '../states/startingState';
import { restoreStorage } from '../states/storageSnapshot';
import { auditControls } from './auditControls';
import { createPageControls, type PageControls } from './controls';
import { applyFontScale } from './fontScale';
import { addPicture } from './viewfinderPicture';
import { waitUntilStable } from './waitUntilStable';

interface Setup {
  stateName: StateName;
  settings: Partial<Settings>;
  fontScale: number;
}

let services: FakeServices;
let controls: PageControls;

/** The capture script's interface to the page. It calls `loadState` first. */
const harness = {
  async loadState({ stateName, settings, fontScale }: Setup): Promise<void> {
    const state: StartingState = await (await fetch(`/states/${stateName}.json`)).json();
    const restoredServer = restoreServer(state.branches);
    const { backend } = restoredServer.server;
    // This issues the device tokens that `state.storage` holds.
    for (const branchId of state.pairedBranchIds) {
      await backend.redeemPairing(restoredServer.getPos(branchId).createPairingCode());
    }
    services = createFakeServices(backend);
    services.camera.Viewfinder = addPicture(services.camera.Viewfinder);
    restoreStorage(services, state.storage);
    controls = createPageControls(restoredServer, services);
    const settingsStore = createSettingsStore(services.keyValueStore, createToastStore());
    await settingsStore.getState().updateSettings(settings);
    applyFontScale(fontScale);
  },
  launchApp: () => void registerApp(services),
  callControl: (name: keyof PageControls, args: unknown[]) =>
    void Reflect.apply(controls[name], controls, args),
  waitUntilStable,
  auditControls,
};

declare global {
  interface Window {
    harness: typeof harness;
  }
}

window.harness = harness;
