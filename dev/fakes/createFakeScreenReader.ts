import type { View } from 'react-native';
import { createStore } from 'zustand/vanilla';

export function createFakeScreenReader(isInitiallyEnabled = false) {
  const status = createStore<boolean>(() => isInitiallyEnabled);
  const focusedViews: View[] = [];

  return {
    isEnabled: status.getState,
    addListener: status.subscribe,
    focusView: (view: View) => void focusedViews.push(view),
    focusedViews,
    setEnabled: (isEnabled: boolean) => status.setState(isEnabled),
  };
}
