import { Mutex } from 'async-mutex';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile, SharingService } from '../sharing';
import { deleteIfPresent } from './files';

const getExportDirectory = (branchId: string) => new Directory(Paths.cache, 'exports', branchId);

async function writeChunks(file: File, chunks: SharedFile['chunks']): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  // On a full disk a handle throws, whereas an appending `write()` raises an NSException on iOS.
  const handle = file.open();
  const encoder = new TextEncoder();
  try {
    for await (const chunk of chunks) handle.writeBytes(encoder.encode(chunk));
  } finally {
    handle.close();
  }
}

export function createSharingService(): SharingService {
  // Android rejects `shareAsync` while another share sheet is open.
  const mutex = new Mutex();
  const pendingSharesByUri = new Map<string, Promise<void>>();

  return {
    async shareFile({ branchId, fileName, mimeType, chunks }) {
      const file = new File(getExportDirectory(branchId), fileName);
      // A double tap joins the pending share.
      if (!pendingSharesByUri.has(file.uri)) {
        const share = mutex
          .runExclusive(async () => {
            await writeChunks(file, chunks);
            // The file is kept, because the receiving app can read it after this call resolves.
            await shareAsync(file.uri, { mimeType });
          })
          .finally(() => pendingSharesByUri.delete(file.uri));
        pendingSharesByUri.set(file.uri, share);
      }
      await pendingSharesByUri.get(file.uri);
    },

    async shareMessage(message) {
      await Share.share({ message });
    },

    async deleteSharedFiles(branchId) {
      deleteIfPresent(getExportDirectory(branchId));
    },
  };
}
