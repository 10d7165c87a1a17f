import type { AlertTarget } from '../push';
import type { KeyValueStore } from '../storage';
import type { NotificationData } from './notificationData';

type TapListener = (target: AlertTarget | null) => void;

const TAPPED_IDS_KEY = 'notifications.tappedDisplayIds';
const MAX_STORED_ID_COUNT = 200;

/**
 * Buffers taps until there is a listener, and drops duplicates. A cold-start tap can arrive both as
 * an event and as the initial notification. Android also repeats the initial notification when it
 * restores the app in a new process, so the ids are persisted.
 */
export function createTapQueue(store: KeyValueStore) {
  const listeners = new Set<TapListener>();
  const pendingTargets: (AlertTarget | null)[] = [];
  // Storage errors are ignored: a repeated tap is preferable to a lost one.
  const tappedIdsPromise = store.getItem(TAPPED_IDS_KEY).then(
    (text) => text?.split(',') ?? [],
    (): string[] => [],
  );

  function flushTaps() {
    if (listeners.size === 0) return;
    for (const target of pendingTargets.splice(0)) {
      listeners.forEach((listener) => listener(target));
    }
  }

  return {
    async enqueueTap({ displayId, target }: NotificationData): Promise<void> {
      const tappedIds = await tappedIdsPromise;
      if (tappedIds.includes(displayId)) return;
      tappedIds.push(displayId);
      pendingTargets.push(target);
      flushTaps();
      const text = tappedIds.slice(-MAX_STORED_ID_COUNT).join(',');
      await store.setItem(TAPPED_IDS_KEY, text).catch(() => {});
    },

    addListener(listener: TapListener): () => void {
      listeners.add(listener);
      flushTaps();
      return () => void listeners.delete(listener);
    },
  };
}
