import { createStore } from 'zustand/vanilla';

interface ToastState {
  /** A new object for each call, so that a repeated message is shown again. */
  toast: { message: string } | null;
  showToast(message: string): void;
  dismissToast(): void;
}

export type ToastStore = ReturnType<typeof createToastStore>;

export function createToastStore() {
  return createStore<ToastState>()((set) => ({
    toast: null,
    showToast: (message) => set({ toast: { message } }),
    dismissToast: () => set({ toast: null }),
  }));
}
