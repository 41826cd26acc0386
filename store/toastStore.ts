import { createStore } from 'zustand/vanilla';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress(): void };
  /** Called when the toast times out or is replaced, but not when its action is pressed. */
  onExpire?(): void;
}

export interface Toast extends ToastOptions {
  id: number;
}

interface ToastState {
  toast: Toast | null;
  /** Mounted toast hosts. Only the last, which is in the topmost modal, renders the toast. */
  hostIds: string[];
  showToast(options: ToastOptions): void;
  showError(message: string): void;
  expireToast(): void;
  runToastAction(): void;
  /** Returns the function that unregisters the host. */
  registerHost(hostId: string): () => void;
}

export function createToastStore() {
  let nextId = 0;

  return createStore<ToastState>((set, get) => ({
    toast: null,
    hostIds: [],

    showToast(options) {
      get().expireToast();
      set({ toast: { ...options, id: nextId++ } });
    },

    showError: (message) => get().showToast({ message, tone: 'error' }),

    expireToast() {
      const { toast } = get();
      set({ toast: null });
      toast?.onExpire?.();
    },

    runToastAction() {
      const { toast } = get();
      set({ toast: null });
      toast?.action?.onPress();
    },

    registerHost(hostId) {
      set({ hostIds: [...get().hostIds, hostId] });
      return () => set({ hostIds: get().hostIds.filter((id) => id !== hostId) });
    },
  }));
}

export type ToastStore = ReturnType<typeof createToastStore>;
