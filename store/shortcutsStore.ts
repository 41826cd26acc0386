import { createStore } from 'zustand/vanilla';

import type { Shortcut } from '@/lib/shortcuts/findShortcut';

/** Returns whether it has handled `shortcut`. */
type ShortcutListener = (shortcut: Shortcut) => boolean;

interface ShortcutsState {
  /** Newest first. */
  screenListeners: ShortcutListener[];
  /** Newest first. While there is one, no other listener is called. */
  modalListeners: ShortcutListener[];
  /** The text field that has the keyboard focus. */
  focusedFieldId: string | null;
  /** Whether the native key listener has lost the focus and should take it back. */
  isFocusRequested: boolean;

  /** Returns the function that removes the listener. */
  addListener(list: 'screenListeners' | 'modalListeners', listener: ShortcutListener): () => void;
  dispatchShortcut(shortcut: Shortcut): void;
  requestFocus(): void;
  handleFieldFocus(fieldId: string): void;
  handleFieldBlur(fieldId: string): void;
  /** A touch can focus a field or select text in a web view, which must then keep the focus. */
  handlePageTouch(): void;
}

/** Routes each keyboard shortcut to the top layer, and tracks what holds the keyboard focus. */
export function createShortcutsStore() {
  return createStore<ShortcutsState>((set, get) => ({
    screenListeners: [],
    modalListeners: [],
    focusedFieldId: null,
    isFocusRequested: false,

    addListener(list, listener) {
      set({ [list]: [listener, ...get()[list]] });
      return () => set({ [list]: get()[list].filter((entry) => entry !== listener) });
    },

    dispatchShortcut(shortcut) {
      const [topModalListener] = get().modalListeners;
      if (topModalListener) topModalListener(shortcut);
      else get().screenListeners.some((listener) => listener(shortcut));
    },

    requestFocus: () => set({ isFocusRequested: get().focusedFieldId === null }),
    handleFieldFocus: (fieldId) => set({ focusedFieldId: fieldId, isFocusRequested: false }),

    handleFieldBlur(fieldId) {
      if (fieldId === get().focusedFieldId) set({ focusedFieldId: null, isFocusRequested: true });
    },

    handlePageTouch: () => set({ focusedFieldId: null, isFocusRequested: false }),
  }));
}
