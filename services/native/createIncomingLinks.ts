import { requireOptionalNativeModule } from 'expo';
import { addEventListener, getInitialURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import { parseHttpUrl } from '@/lib/address/parseHttpUrl';
import type { IncomingLinks } from '@/lib/services/IncomingLinks';

/** expo-sharing announces a share by opening this path under the app's scheme. */
const SHARE_URL = /^[\w.+-]+:\/\/expo-sharing\/?$/;

/** Uses getSharedPayloads because useIncomingShare would request the URL outside the web view. */
function readIncomingText(url: string): string | null {
  if (parseHttpUrl(url)) return url;
  if (!SHARE_URL.test(url)) return null;
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  return payloads.map(({ value }) => value).join('\n');
}

export function createIncomingLinks(): IncomingLinks {
  // Reopening a killed app from Android's Recents delivers the link that first launched it again.
  const launchIntent = requireOptionalNativeModule<{ isFromHistory(): boolean }>('LaunchIntent');
  let hasReadLaunchUrl = false;

  return {
    addListener(listener) {
      function handleUrl(url: string | null) {
        const text = url && readIncomingText(url);
        if (text) listener(text);
      }

      if (!hasReadLaunchUrl && !launchIntent?.isFromHistory()) void getInitialURL().then(handleUrl);
      hasReadLaunchUrl = true;
      const subscription = addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
