import type { Cursor, RemoteDocument } from '@/services/backend';

import { encodeDocumentId } from '../../functions/src/publish/documentId';

interface MemoryDocument extends RemoteDocument {
  data: object;
}

function isAfter(left: Cursor, right: Cursor): boolean {
  return left.updatedAt === right.updatedAt
    ? left.documentId > right.documentId
    : left.updatedAt > right.updatedAt;
}

/** Documents in the order of a sync query: by `updatedAt`, then by document id. */
export class MemoryCollection {
  readonly documents: MemoryDocument[] = [];
  private readonly documentsById = new Map<string, MemoryDocument>();

  getData(id: string): object | undefined {
    return this.documentsById.get(id)?.data;
  }

  setData(data: { id: string; updatedAt: string }): void {
    const previous = this.documentsById.get(data.id);
    if (previous) this.documents.splice(this.findIndexAfter(previous) - 1, 1);
    const document = { documentId: encodeDocumentId(data.id), updatedAt: data.updatedAt, data };
    this.documents.splice(this.findIndexAfter(document), 0, document);
    this.documentsById.set(data.id, document);
  }

  getPage(after: Cursor | null, pageSize: number): MemoryDocument[] {
    const startIndex = this.findIndexAfter(after);
    return this.documents.slice(startIndex, startIndex + pageSize);
  }

  countAfter(after: Cursor | null): number {
    return this.documents.length - this.findIndexAfter(after);
  }

  private findIndexAfter(cursor: Cursor | null): number {
    if (!cursor) return 0;
    let low = 0;
    let high = this.documents.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (isAfter(this.documents[middle]!, cursor)) high = middle;
      else low = middle + 1;
    }
    return low;
  }
}
