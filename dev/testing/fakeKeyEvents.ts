import type { KeyEvent } from 'expo-key-event';
import { useEffect } from 'react';

type KeyListener = (event: KeyEvent) => void;

export const keyListeners = new Set<KeyListener>();
/** On a phone, each call moves the keyboard focus to the library's hidden view. */
export const startListening = jest.fn();

/** Stands in for the hook of expo-key-event. */
export function useKeyEventListener(listener: KeyListener) {
  useEffect(() => {
    keyListeners.add(listener);
    return () => void keyListeners.delete(listener);
  }, [listener]);
  return { startListening };
}
