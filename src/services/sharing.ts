export interface SharedFile {
  branchId: string;
  /** A valid file name with its extension. */
  fileName: string;
  mimeType: 'text/plain' | 'text/csv';
  /** The text in parts, so that a large export is never one string in memory. */
  chunks: Iterable<string> | AsyncIterable<string>;
}

export interface SharingService {
  /** Writes the file and opens the system share sheet. Resolves on cancellation too. */
  shareFile(file: SharedFile): Promise<void>;
  /** Shares a short text as a message instead of an attachment. */
  shareMessage(message: string): Promise<void>;
  deleteSharedFiles(branchId: string): Promise<void>;
}
