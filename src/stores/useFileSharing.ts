import { useState } from 'react';

import { buildFileName } from '@/domain/fileName';
import type { SharedFile } from '@/services/sharing';

import { useBranch } from './branchHooks';
import { useServices, useToasts } from './hooks';

const MIME_TYPES = { txt: 'text/plain', csv: 'text/csv' } as const;

/** Shares a file of the scoped branch, and shows a toast when that fails. */
export function useFileSharing() {
  const { sharing } = useServices();
  const branchId = useBranch().profile.id;
  const showToast = useToasts((state) => state.showToast);
  const [isSharing, setIsSharing] = useState(false);

  async function shareFile(
    title: string,
    extension: keyof typeof MIME_TYPES,
    chunks: SharedFile['chunks'],
  ) {
    const fileName = buildFileName(title, extension);
    setIsSharing(true);
    await sharing
      .shareFile({ branchId, fileName, mimeType: MIME_TYPES[extension], chunks })
      .catch(() => showToast('Could not share the file — try again'));
    setIsSharing(false);
  }

  return { shareFile, isSharing };
}
