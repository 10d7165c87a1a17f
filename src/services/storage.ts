/** `getItem` resolves with null for a missing key and rejects when the store cannot be read. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** `setItem` is atomic. */
export interface KeyValueStore extends SecureStore {
  getAllKeys(): Promise<readonly string[]>;
}

/** UTF-8 text files in the app's private storage. `directory` is a single path segment. */
export interface FileStore {
  /** Resolves with null when the file does not exist or is not UTF-8 text. */
  readFile(directory: string, fileName: string): Promise<string | null>;
  /** Creates `directory` when necessary. Not atomic: a failure can leave a partial file. */
  writeFile(directory: string, fileName: string, text: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(directory: string, fileName: string): Promise<void>;
  /** Resolves with an empty array when `directory` does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Does nothing when `directory` does not exist. */
  deleteDirectory(directory: string): Promise<void>;
  /** Resolves with the size in bytes, which is 0 when `directory` does not exist. */
  getDirectorySize(directory: string): Promise<number>;
}
