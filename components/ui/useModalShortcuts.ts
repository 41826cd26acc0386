import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useStores } from '@/hooks/useStores';
import type { Shortcut } from '@/lib/shortcuts/findShortcut';

/** Keeps keyboard shortcuts from the layers under a modal, and lets Escape close it. */
export function useModalShortcuts(onRequestClose: () => void): void {
  const { addListener } = useStores().shortcuts.getState();

  const handleShortcut = useEffectEvent((shortcut: Shortcut) => {
    // Android's Modal reports Escape itself.
    if (shortcut === 'escape' && Platform.OS === 'ios') onRequestClose();
    return true;
  });

  useEffect(
    () => addListener('modalListeners', (shortcut) => handleShortcut(shortcut)),
    [addListener]
  );
}
