import { useState, type ReactNode } from 'react';

import { useAppStore } from '@/hooks/useStores';

/**
 * Holds back a dialog that a website raises until no other overlay is open. iOS cannot present a
 * second modal beside the first.
 */
export function DeferredOverlay({ children }: { children: ReactNode }) {
  // The root has one toast host, and every open overlay adds another.
  const hasOpenOverlay = useAppStore('toast', (state) => state.hostIds.length > 1);
  const [isPresented, setIsPresented] = useState(false);
  if (!isPresented && !hasOpenOverlay) setIsPresented(true);
  return isPresented ? children : null;
}
