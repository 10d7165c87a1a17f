import type { SharingService } from '@/services/sharing';

export const sharingService: SharingService = {
  async shareFile({ fileName, mimeType, chunks }) {
    const parts: string[] = [];
    for await (const chunk of chunks) parts.push(chunk);
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
  },
  // A download leaves no copy in the app's storage.
  deleteSharedFiles: async () => {},
};
