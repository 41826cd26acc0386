import { useKeyEventListener, type KeyEvent } from 'expo-key-event';
import { useCallback, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { findShortcut, type Shortcut } from '@/lib/shortcuts/findShortcut';

import { useStores } from './useStores';

/** Leaves time for a field that is about to take the focus to report it. */
const REFOCUS_DELAY_MS = 300;
const REPEATING_SHORTCUTS: Shortcut[] = ['jumpBack', 'jumpForward'];

/**
 * Turns key presses into shortcuts. Called once, at the root. expo-key-event listens through a
 * hidden view, which receives nothing while a text field or a web view has the focus.
 */
export function useHardwareKeyboard(): void {
  const { shortcuts } = useStores();

  const handleKeyPress = useCallback(
    (event: KeyEvent) => {
      const shortcut = findShortcut(event.key, event);
      if (shortcut && (!event.repeat || REPEATING_SHORTCUTS.includes(shortcut)))
        shortcuts.getState().dispatchShortcut(shortcut);
    },
    [shortcuts]
  );
  const { startListening } = useKeyEventListener(handleKeyPress, {
    captureModifiers: true,
    preventReload: true,
  });

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function refocusListener() {
      // Taking the focus would close the on-screen keyboard.
      if (!shortcuts.getState().isFocusRequested || Keyboard.isVisible()) return;
      shortcuts.setState({ isFocusRequested: false });
      // patches/ makes a repeated call focus the existing view.
      startListening();
    }

    function scheduleRefocus() {
      clearTimeout(timeoutId);
      if (shortcuts.getState().isFocusRequested)
        timeoutId = setTimeout(refocusListener, REFOCUS_DELAY_MS);
    }

    const unsubscribe = shortcuts.subscribe(scheduleRefocus);
    const keyboardSubscription = Keyboard.addListener('keyboardDidHide', scheduleRefocus);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
      keyboardSubscription.remove();
    };
  }, [shortcuts, startListening]);
}
