import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BOTTOM_BAR_HEIGHT, CARD_GAP, SPACING } from '@/constants/layout';

import { useLayout } from './useLayout';

/** Returns the distance from the bottom of the window to a bar that floats there. */
export function useFloatingBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.sm);
}

/** Returns the bottom padding that keeps a tab screen's content clear of the bottom bar. */
export function useBottomBarInset(): number {
  const { hasSidebar } = useLayout();
  return useFloatingBarOffset() + (hasSidebar ? 0 : BOTTOM_BAR_HEIGHT + CARD_GAP);
}
