import type { FileStore, KeyValueStore } from '@/services/storage';

/** Called before each change, and between the two halves of a file write. Throws to fail it. */
type WriteHook = (operation: 'write' | 'delete') => void;

export function createMemoryKeyValueStore(beforeWrite?: WriteHook) {
  const values = new Map<string, string>();
  const store: KeyValueStore = {
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      beforeWrite?.('write');
      values.set(key, value);
    },
    async removeItem(key) {
      beforeWrite?.('delete');
      values.delete(key);
    },
  };
  return { ...store, values };
}

export function createMemoryFileStore(beforeWrite?: WriteHook) {
  /** By `directory/fileName`. */
  const texts = new Map<string, string>();
  const listPaths = (directory: string) =>
    [...texts.keys()].filter((path) => path.startsWith(`${directory}/`));

  function deletePath(path: string): void {
    beforeWrite?.('delete');
    texts.delete(path);
  }

  const store: FileStore = {
    readFile: async (directory, fileName) => texts.get(`${directory}/${fileName}`) ?? null,
    async writeFile(directory, fileName, text) {
      for (const length of [Math.floor(text.length / 2), text.length]) {
        beforeWrite?.('write');
        texts.set(`${directory}/${fileName}`, text.slice(0, length));
      }
    },
    deleteFile: async (directory, fileName) => deletePath(`${directory}/${fileName}`),
    listFiles: async (directory) =>
      listPaths(directory).map((path) => path.slice(directory.length + 1)),
    deleteDirectory: async (directory) => listPaths(directory).forEach(deletePath),
    getDirectorySize: async (directory) =>
      listPaths(directory).reduce((size, path) => size + (texts.get(path)?.length ?? 0), 0),
  };
  return { ...store, texts };
}
