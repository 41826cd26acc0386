import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { ScreenReader } from '@/services/ScreenReader';

export function createNativeScreenReader(): ScreenReader {
  const status = createStore<boolean>(() => false);
  const setEnabled = (isEnabled: boolean) => status.setState(isEnabled);
  void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);

  return {
    isEnabled: status.getState,
    addListener: status.subscribe,
    focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
