import { useEffect } from 'react';

import { useAppStore } from '@/hooks/useStores';
import { useServices } from '@/services/ServicesContext';

/** Erases each ended Incognito session and covers the app switcher. Called once, at the root. */
export function useIncognitoProtection(): void {
  const { appWindow, websiteData } = useServices();
  const profileName = useAppStore('incognito', (state) => state.profileName);
  const isIncognito = profileName !== null;

  // The cleanup runs after the render that unmounts the session's web views.
  useEffect(() => {
    if (!profileName) return;
    // A profile is never reused, and the next launch deletes it even if this fails.
    return () => void websiteData.clearProfile(profileName).catch(() => {});
  }, [profileName, websiteData]);

  useEffect(() => {
    if (!isIncognito) return;
    void appWindow.setCoveredInSwitcher(true);
    return () => void appWindow.setCoveredInSwitcher(false);
  }, [appWindow, isIncognito]);
}
