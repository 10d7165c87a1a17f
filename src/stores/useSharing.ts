import { useState } from 'react';

import { buildFileName } from '@/domain/fileName';
import type { SharedFile } from '@/services/sharing';

import { useBranch } from './branchHooks';
import { useServices, useToasts } from './hooks';

const MIME_TYPES = { txt: 'text/plain', csv: 'text/csv' } as const;

/** Shares a file of the scoped branch or a message, and shows a toast when that fails. */
export function useSharing() {
  const { sharing } = useServices();
  const branchId = useBranch().profile.id;
  const showToast = useToasts((state) => state.showToast);
  const [isSharing, setIsSharing] = useState(false);

  async function trackShare(share: Promise<void>) {
    setIsSharing(true);
    await share.catch(() => showToast('Could not share — try again'));
    setIsSharing(false);
  }

  function shareFile(
    title: string,
    extension: keyof typeof MIME_TYPES,
    chunks: SharedFile['chunks'],
  ) {
    const fileName = buildFileName(title, extension);
    return trackShare(
      sharing.shareFile({ branchId, fileName, mimeType: MIME_TYPES[extension], chunks }),
    );
  }

  const shareMessage = (message: string) => trackShare(sharing.shareMessage(message));

  return { shareFile, shareMessage, isSharing };
}
