import { useWindowDimensions } from 'react-native';

import { SIDEBAR_BREAKPOINT, SPLIT_VIEW_BREAKPOINT } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    hasSidebar: width >= SIDEBAR_BREAKPOINT,
    hasSplitView: width >= SPLIT_VIEW_BREAKPOINT,
    /** Whether text needs the room that artwork and side-by-side controls otherwise take. */
    hasLargeText: fontScale > MAX_BAR_FONT_SCALE,
  };
}
