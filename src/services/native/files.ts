import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../storage';

/** The system can empty `Paths.cache` at any time, which would remove the offline data. */
const getDirectory = (name: string) => new Directory(Paths.document, 'data', name);

export function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export const fileStore: FileStore = {
  async readFile(directoryName, fileName) {
    const file = new File(getDirectory(directoryName), fileName);
    try {
      return await file.text();
    } catch {
      // iOS rejects invalid UTF-8 as it rejects an I/O error. Only the latter also fails `bytes()`.
      if (file.exists) await file.bytes();
      return null;
    }
  },

  async writeFile(directoryName, fileName, text) {
    const directory = getDirectory(directoryName);
    directory.create({ idempotent: true, intermediates: true });
    new File(directory, fileName).write(text);
  },

  async deleteFile(directoryName, fileName) {
    deleteIfPresent(new File(getDirectory(directoryName), fileName));
  },

  async listFiles(directoryName) {
    const directory = getDirectory(directoryName);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async deleteDirectory(directoryName) {
    deleteIfPresent(getDirectory(directoryName));
  },

  async getDirectorySize(directoryName) {
    const directory = getDirectory(directoryName);
    return directory.exists ? (directory.size ?? 0) : 0;
  },
};
