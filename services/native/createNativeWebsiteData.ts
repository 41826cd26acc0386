import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { WebsiteData } from '@/lib/services/WebsiteData';

/** Wraps modules/website-data. */
export function createNativeWebsiteData(): WebsiteData {
  const nativeModule = requireNativeModule<WebsiteData>('WebsiteData');
  if (Platform.OS === 'android') return nativeModule;

  // iOS has no profiles: an Incognito web view's data is in memory and is released with the view.
  return {
    isIncognitoSupported: async () => true,
    clearProfile: async () => {},
    deleteStaleProfiles: async () => {},
    clearStandardData: () => nativeModule.clearStandardData(),
  };
}
