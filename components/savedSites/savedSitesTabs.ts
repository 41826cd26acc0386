import { router } from 'expo-router';

export const SAVED_SITES_TABS = ['favorites', 'history', 'watchHistory'] as const;

export function openSavedSites(tab: (typeof SAVED_SITES_TABS)[number]): void {
  router.navigate({ pathname: '/saved-sites', params: { tab } });
}
