import type { WebsiteData } from '@/lib/services/WebsiteData';

/** The web view's stand-ins keep no website data, so there is none to clear. */
export function createFakeWebsiteData(isIncognitoSupported = true): WebsiteData {
  return {
    isIncognitoSupported: async () => isIncognitoSupported,
    clearProfile: async () => {},
    deleteStaleProfiles: async () => {},
    clearStandardData: async () => {},
  };
}
