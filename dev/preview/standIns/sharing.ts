import type { SharedFile, SharingService } from '@/services/sharing';

async function downloadFile({ fileName, mimeType, chunks }: Omit<SharedFile, 'branchId'>) {
  const parts: string[] = [];
  for await (const chunk of chunks) parts.push(chunk);
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}

export const sharingService: SharingService = {
  shareFile: downloadFile,
  shareMessage: (message) =>
    downloadFile({ fileName: 'Message.txt', mimeType: 'text/plain', chunks: [message] }),
  // A download leaves no copy in the app's storage.
  deleteSharedFiles: async () => {},
};
