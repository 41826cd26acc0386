import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import * as v from 'valibot';

import type { ShortcutHandlers } from '@/hooks/useShortcuts';
import { useStores } from '@/hooks/useStores';
import { shortcutMessageSchema } from '@/lib/shortcuts/shortcutProtocol';
import { isShowingDocument } from '@/store/PageState';
import type { PageStore } from '@/store/pageStore';

/** For a handler that interrupts the user, so that a page cannot run it in a loop. */
export const INTERRUPTION_COOLDOWN_MS = 2_000;

/**
 * Handles the shortcuts that a website reports while it has the keyboard focus. Any report can be
 * forged, so `handlers` must not convert, store or discard anything. A report that follows another
 * within `cooldownMs` is ignored.
 */
export function usePageShortcuts(
  pageStore: PageStore,
  handlers: ShortcutHandlers,
  cooldownMs = 0
): void {
  const { shortcuts } = useStores();
  const screen = useNavigation();
  const cooldownEndMs = useRef(0);

  const handleMessage = useEffectEvent((message: unknown) => {
    const handler = v.is(shortcutMessageSchema, message) && handlers[message.shortcut];
    // A page that the user is leaving must not interrupt the next load.
    if (!handler || !isShowingDocument(pageStore.getState())) return;
    const { focusedFieldId, modalListeners } = shortcuts.getState();
    const canHaveFocus = screen.isFocused() && !focusedFieldId && modalListeners.length === 0;
    if (canHaveFocus && Date.now() >= cooldownEndMs.current) handler();
    cooldownEndMs.current = Date.now() + cooldownMs;
  });

  useEffect(
    () => pageStore.getState().addMessageListener((message) => handleMessage(message)),
    [pageStore]
  );
}
