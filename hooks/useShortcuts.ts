import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { Shortcut } from '@/lib/shortcuts/findShortcut';

import { useStores } from './useStores';

export type ShortcutHandlers = Partial<Record<Shortcut, () => void>>;

/**
 * Handles keyboard shortcuts while `screen` is focused and no sheet is open. Of two handlers for
 * one shortcut, only the more recently enabled runs.
 */
export function useScreenShortcuts(
  screen: { isFocused(): boolean },
  handlers: ShortcutHandlers,
  isEnabled = true
): void {
  const { addListener } = useStores().shortcuts.getState();

  const handleShortcut = useEffectEvent((shortcut: Shortcut) => {
    const handler = handlers[shortcut];
    if (!handler || !screen.isFocused()) return false;
    handler();
    return true;
  });

  useEffect(() => {
    if (isEnabled) return addListener('screenListeners', (shortcut) => handleShortcut(shortcut));
  }, [addListener, isEnabled]);
}

/** useScreenShortcuts for the screen that contains the calling component. */
export function useShortcuts(handlers: ShortcutHandlers, isEnabled = true): void {
  useScreenShortcuts(useNavigation(), handlers, isEnabled);
}
