import { commonStrings } from '@/constants/strings/common';

import type { Hue } from './HueProvider';
import type { IconName } from './Icon';

export interface TabItem {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  hue: Hue;
}

export interface TabNavigationProps {
  selectedRouteName: string;
  onSelect(routeName: string): void;
}

const { tabs } = commonStrings;

export const TAB_ITEMS = {
  home: {
    routeName: 'index',
    label: tabs.home,
    icon: 'home-outline',
    selectedIcon: 'home',
    hue: 'accent',
  },
  library: {
    routeName: 'library',
    label: tabs.library,
    icon: 'library-outline',
    selectedIcon: 'library',
    hue: 'library',
  },
  notebook: {
    routeName: 'notebook',
    label: tabs.notebook,
    icon: 'create-outline',
    selectedIcon: 'create',
    hue: 'notebook',
  },
  savedSites: {
    routeName: 'saved-sites',
    label: tabs.savedSites,
    icon: 'bookmark-outline',
    selectedIcon: 'bookmark',
    hue: 'savedSites',
  },
  settings: {
    routeName: 'settings',
    label: tabs.settings,
    icon: 'settings-outline',
    selectedIcon: 'settings',
    hue: 'accent',
  },
} satisfies Record<string, TabItem>;
