import { useWindowDimensions } from 'react-native';

import { SIDEBAR_BREAKPOINT, SPLIT_VIEW_BREAKPOINT } from '@/constants/layout';

export function useLayout() {
  const { width } = useWindowDimensions();
  return { hasSidebar: width >= SIDEBAR_BREAKPOINT, hasSplitView: width >= SPLIT_VIEW_BREAKPOINT };
}
