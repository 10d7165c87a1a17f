import { createStore } from 'zustand/vanilla';

import { parseSettings, type Settings } from '@/domain/settings';
import { serializeWithVersion } from '@/lib/formatVersion';
import { parseJson } from '@/lib/parseJson';
import type { KeyValueStore } from '@/services/storage';

import type { ToastStore } from './toastStore';

const STORAGE_KEY = 'settings';

interface SettingsState extends Settings {
  loadSettings(): Promise<void>;
  /** Applies `changes` at once, and shows a toast when they cannot be saved. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(storage: KeyValueStore, toasts: ToastStore) {
  return createStore<SettingsState>()((set, get) => ({
    ...parseSettings({}),

    async loadSettings() {
      set(parseSettings(parseJson(await storage.getItem(STORAGE_KEY))));
    },

    async updateSettings(changes) {
      set(changes);
      const text = serializeWithVersion(parseSettings(get()));
      try {
        await storage.setItem(STORAGE_KEY, text);
      } catch {
        toasts.getState().showToast('Could not save this change — free up some storage');
      }
    },
  }));
}
