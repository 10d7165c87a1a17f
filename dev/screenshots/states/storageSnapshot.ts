import type { FakeServices } from '../../../test/fakes/fakeServices';

/** The entries of each of the phone's stores, in a form that survives JSON. */
export type StorageSnapshot = [key: string, value: string][][];

function listStores({ files, keyValueStore, secureStore }: FakeServices) {
  return [files.texts, keyValueStore.values, secureStore.values];
}

export function saveStorage(services: FakeServices): StorageSnapshot {
  return listStores(services).map((store) => [...store]);
}

export function restoreStorage(services: FakeServices, snapshot: StorageSnapshot): void {
  listStores(services).forEach((store, index) => {
    snapshot[index]?.forEach(([key, value]) => store.set(key, value));
  });
}
