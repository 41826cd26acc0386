import { useEffect } from 'react';

import { sharedLinkStrings } from '@/constants/strings/sharedLink';
import { findSharedUrl } from '@/lib/address/findSharedUrl';
import { useServices } from '@/services/ServicesContext';

import { useAppNavigation } from './useAppNavigation';
import { useStores } from './useStores';

/** Opens links from other apps in the Browser. That is the only action that a link can trigger. */
export function useIncomingLinks(): void {
  const { incomingLinks } = useServices();
  const { toast } = useStores();
  const { openBrowser } = useAppNavigation();

  useEffect(
    () =>
      incomingLinks.addListener((text) => {
        const url = findSharedUrl(text);
        if (url) openBrowser(url);
        else toast.getState().showError(sharedLinkStrings.notAccepted);
      }),
    [incomingLinks, openBrowser, toast]
  );
}
