import { createStore } from 'zustand/vanilla';

import type { ArticleHeading, ReaderCommand, ReaderEvent } from '@/lib/reader/readerProtocol';
import type { PassageAnchor } from '@/lib/records/note';

type EventListener = (event: ReaderEvent) => void;

interface ArticleViewState {
  /** Number of times that the document has loaded. Commands are lost while it is 0. */
  loadCount: number;
  headings: ArticleHeading[];
  position: { textOffset: number; progress: number } | null;
  areControlsVisible: boolean;
  isFootnoteOpen: boolean;
  selection: PassageAnchor | null;

  attachWebView(webView: { postMessage(data: string): void } | null): void;
  sendCommand(command: ReaderCommand): void;
  clearSelection(): void;
  dispatchEvent(event: ReaderEvent): void;
  /** Returns the function that removes the listener. */
  addEventListener(listener: EventListener): () => void;
}

/** Creates the channel between one Reader document and the controls around it. */
export function createArticleViewStore() {
  let webView: { postMessage(data: string): void } | null = null;
  const listeners = new Set<EventListener>();

  return createStore<ArticleViewState>((set, get) => ({
    loadCount: 0,
    headings: [],
    position: null,
    areControlsVisible: true,
    isFootnoteOpen: false,
    selection: null,

    attachWebView(handle) {
      webView = handle;
    },

    sendCommand: (command) => webView?.postMessage(JSON.stringify(command)),

    clearSelection() {
      get().sendCommand({ type: 'clearSelection' });
      set({ selection: null });
    },

    dispatchEvent(event) {
      if (event.type === 'ready') {
        set({
          loadCount: get().loadCount + 1,
          headings: event.headings,
          areControlsVisible: true,
          isFootnoteOpen: false,
        });
      } else if (event.type === 'position') {
        set({ position: { textOffset: event.textOffset, progress: event.progress } });
      } else if (event.type === 'selection') {
        set({ selection: event.anchor });
      } else if (event.type === 'controlsVisibility') {
        set({ areControlsVisible: event.isVisible });
      } else if (event.type === 'footnoteVisibility') {
        set({ isFootnoteOpen: event.isVisible });
      }
      for (const listener of listeners) listener(event);
    },

    addEventListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  }));
}

export type ArticleViewStore = ReturnType<typeof createArticleViewStore>;
