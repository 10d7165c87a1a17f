import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';

import type { FileStore } from '@/services/storage';

const database = createStore('tillsight-preview', 'files');

async function listKeys(directory: string) {
  const allKeys = await keys<[directory: string, fileName: string]>(database);
  return allKeys.filter((key) => key[0] === directory);
}

/** Uses IndexedDB, because a branch's cache exceeds the quota of localStorage. */
export const fileStore: FileStore = {
  readFile: async (directory, fileName) => (await get([directory, fileName], database)) ?? null,
  writeFile: (directory, fileName, text) => set([directory, fileName], text, database),
  deleteFile: (directory, fileName) => del([directory, fileName], database),
  listFiles: async (directory) => (await listKeys(directory)).map(([, fileName]) => fileName),
  deleteDirectory: async (directory) => delMany(await listKeys(directory), database),
  async getDirectorySize(directory) {
    const texts = await getMany<string>(await listKeys(directory), database);
    return new Blob(texts.filter((text) => text !== undefined)).size;
  },
};
