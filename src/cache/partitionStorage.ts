import { LRUCache } from 'lru-cache';

import { memoizeSuccess } from '@/lib/memoizeSuccess';
import { parseJson } from '@/lib/parseJson';
import { startTimeSlice } from '@/lib/timeSlice';
import type { FileStore } from '@/services/storage';
import type { CollectionName } from '@contract/collections';
import type { RecordOf } from '@contract/documents';

import type { PartitionFile, Partitions } from './cacheIndex';
import type { PartitionEdits } from './partitionEdits';
import { getOldestDate } from './partitioning';

/** Holds a catalog of 20,000 products together with about a week of a large store's sales. */
const MEMORY_CACHE_TEXT_LENGTH = 20_000_000;

/** Holds loaders, so that concurrent reads of one file parse it once. */
export type MemoryCache = LRUCache<PartitionFile, () => Promise<readonly unknown[]>>;

/** Creates the parsed-partition cache that all branches share. */
export function createMemoryCache(): MemoryCache {
  return new LRUCache({
    maxSize: MEMORY_CACHE_TEXT_LENGTH,
    sizeCalculation: (_loadRecords, file) => file.textLength,
  });
}

export class DamagedFileError extends Error {
  constructor(readonly file: PartitionFile) {
    super(`Cache file "${file.fileName}" is missing or damaged`);
  }
}

export type PartitionStorage = ReturnType<typeof createPartitionStorage>;

/** Reads and writes the partition files in `directory`. A file never changes once written. */
export function createPartitionStorage(files: FileStore, memory: MemoryCache, directory: string) {
  async function parseFile(file: PartitionFile): Promise<readonly unknown[]> {
    const text = await files.readFile(directory, file.fileName);
    const value = text?.length === file.textLength ? parseJson(text) : undefined;
    if (!Array.isArray(value)) throw new DamagedFileError(file);
    return value;
  }

  function readRecords<Name extends CollectionName>(file: PartitionFile) {
    const loadRecords = memory.get(file) ?? memoizeSuccess(() => parseFile(file));
    memory.set(file, loadRecords);
    // Each record was validated before it was written.
    return loadRecords() as Promise<readonly RecordOf<Name>[]>;
  }

  async function writeRecords<Name extends CollectionName>(
    name: Name,
    key: string,
    records: RecordOf<Name>[],
  ): Promise<PartitionFile> {
    const text = JSON.stringify(records);
    const file = {
      fileName: `${name}.${key}.${Math.random().toString(36).slice(2)}.json`,
      textLength: text.length,
      oldestDate: getOldestDate(name, records),
    };
    await files.writeFile(directory, file.fileName, text);
    memory.set(file, async () => records);
    return file;
  }

  /** Writes each edited partition to a new file, and returns the resulting file list. */
  async function applyEdits<Name extends CollectionName>(
    name: Name,
    partitions: Partitions,
    edits: PartitionEdits<Name>,
  ): Promise<Partitions> {
    if (edits.size === 0) return partitions;
    const slice = startTimeSlice();
    const editedPartitions = { ...partitions };
    for (const [key, editRecords] of edits) {
      const file = partitions[key];
      const records = editRecords(file ? await readRecords<Name>(file) : []);
      await slice.yieldIfElapsed();
      if (records.length === 0) delete editedPartitions[key];
      else editedPartitions[key] = await writeRecords(name, key, records);
      await slice.yieldIfElapsed();
    }
    return editedPartitions;
  }

  async function deleteFiles(obsoleteFiles: PartitionFile[]): Promise<void> {
    for (const file of obsoleteFiles) {
      memory.delete(file);
      await files.deleteFile(directory, file.fileName);
    }
  }

  async function deleteFilesExcept(referencedFiles: PartitionFile[]): Promise<void> {
    const referencedNames = new Set(referencedFiles.map((file) => file.fileName));
    for (const fileName of await files.listFiles(directory)) {
      if (!referencedNames.has(fileName)) await files.deleteFile(directory, fileName);
    }
  }

  async function deleteDirectory(): Promise<void> {
    memory.clear();
    await files.deleteDirectory(directory);
  }

  const getByteCount = () => files.getDirectorySize(directory);

  return { readRecords, applyEdits, deleteFiles, deleteFilesExcept, deleteDirectory, getByteCount };
}
