import type { Backend, BranchSession } from '@/services/backend';
import type { BranchDocument } from '@contract/branch';
import type { CollectionName } from '@contract/collections';

export interface PhoneRequest {
  method: Exclude<keyof Backend | keyof BranchSession, 'openSession' | 'watchBranch' | 'close'>;
  branchId: string;
  collection?: CollectionName;
}

type RequestHook = (request: PhoneRequest) => void | Promise<void>;

/** The connection between phones and the memory server. */
export function createMemoryNetwork() {
  const requests: PhoneRequest[] = [];
  const listeners = new Set<() => void>();
  let requestHook: RequestHook | null = null;
  let isReachable = true;

  /** Delivers in a microtask, because a real listener never runs inside the call that wrote. */
  function notifyListeners() {
    void Promise.resolve().then(() => {
      if (isReachable) listeners.forEach((listener) => listener());
    });
  }

  return {
    requests,
    notifyListeners,
    /** `hook` is awaited before each request: it throws to fail it, or stays pending to block it. */
    setRequestHook(hook: RequestHook | null) {
      requestHook = hook;
    },
    setReachable(value: boolean) {
      isReachable = value;
      notifyListeners();
    },
    async sendRequest(request: PhoneRequest) {
      requests.push(request);
      await requestHook?.(request);
      if (!isReachable) throw new Error('The server is unreachable');
    },
    /** Reports each new result of `readBranch`, and ends when it throws. */
    addListener(
      readBranch: () => BranchDocument,
      ...[onChange, onError]: Parameters<BranchSession['watchBranch']>
    ): () => void {
      let delivered: BranchDocument | undefined;
      function deliverBranch() {
        const previous = delivered;
        try {
          delivered = readBranch();
        } catch (error) {
          listeners.delete(deliverBranch);
          return onError(error);
        }
        if (delivered !== previous) onChange(delivered);
      }
      listeners.add(deliverBranch);
      notifyListeners();
      return () => void listeners.delete(deliverBranch);
    },
  };
}

export type MemoryNetwork = ReturnType<typeof createMemoryNetwork>;
