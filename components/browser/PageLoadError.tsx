import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { FullScreenMessage } from '@/components/ui/FullScreenMessage';
import { browserStrings } from '@/constants/strings/browser';
import { commonStrings } from '@/constants/strings/common';
import { useAppStore } from '@/hooks/useStores';
import { getDisplayHostname } from '@/lib/address/getDisplayHostname';
import type { PageStore } from '@/store/pageStore';

/** Covers its parent while the page has failed to load, and renders nothing otherwise. */
export function PageLoadError({ pageStore }: { pageStore: PageStore }) {
  const failedUrl = useStore(pageStore, (state) => (state.status === 'failed' ? state.url : null));
  const isOnline = useAppStore('network', (state) => state.isOnline);
  if (!failedUrl) return null;

  const { loadFailed, offlineMessage } = browserStrings;
  return (
    <FullScreenMessage
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={isOnline ? loadFailed.title : commonStrings.noConnection}
      message={isOnline ? loadFailed.message(getDisplayHostname(failedUrl)) : offlineMessage}
    >
      <Button label={commonStrings.tryAgain} onPress={pageStore.getState().reloadPage} />
    </FullScreenMessage>
  );
}
