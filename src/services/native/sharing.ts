import { Mutex } from 'async-mutex';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState, Share } from 'react-native';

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

async function writeAndShare(file: File, { chunks, mimeType }: SharedFile): Promise<void> {
  let hasEnteredBackground = false;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') hasEnteredBackground = true;
  });
  await writeChunks(file, chunks).finally(() => subscription.remove());
  // The app may have locked since, and the share sheet would open above the lock.
  if (hasEnteredBackground) throw new Error('The app entered the background during writeChunks');
  // The file is kept, because the receiving app can read it after this call resolves.
  await shareAsync(file.uri, { mimeType });
}

export function createSharingService(): SharingService {
  // Android rejects `shareAsync` while another share sheet is open.
  const mutex = new Mutex();
  const pendingSharesByUri = new Map<string, Promise<void>>();

  return {
    async shareFile(sharedFile) {
      const file = new File(getExportDirectory(sharedFile.branchId), sharedFile.fileName);
      // A double tap joins the pending share.
      if (!pendingSharesByUri.has(file.uri)) {
        const share = mutex
          .runExclusive(() => writeAndShare(file, sharedFile))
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
