import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FullScreenMessage } from '@/components/ui/FullScreenMessage';
import { browserStrings } from '@/constants/strings/browser';
import { useAppStore, useStores } from '@/hooks/useStores';
import type { PageStore } from '@/store/pageStore';

import { PageLoadError } from './PageLoadError';
import { PageWebView } from './PageWebView';
import { usePageShortcuts } from './usePageShortcuts';

interface Props {
  pageStore: PageStore;
  /** Set for a page that is loaded only to be converted, and that the user never sees. */
  isBackground?: boolean;
}

/**
 * Renders a website in the current browsing session, for the Browser, the Raw view and previews.
 * The page closes when that session ends, so that it never loads in another one unasked.
 */
export function LivePage({ pageStore, isBackground = false }: Props) {
  const { network, shortcuts } = useStores();
  const support = useAppStore('incognito', (state) => state.support);
  const profileName = useAppStore('incognito', (state) => state.profileName);
  const [pageProfileName, setPageProfileName] = useState(profileName);
  const isIncognito = profileName !== null;
  const isUnsupported = isIncognito && support === 'unsupported';
  const hasSessionEnded = pageProfileName !== profileName;
  const canLoad = !isUnsupported && !hasSessionEnded;

  // A page can already do each of these to itself.
  const { goBack, goForward, reloadPage } = pageStore.getState();
  usePageShortcuts(
    pageStore,
    isBackground ? {} : { back: goBack, forward: goForward, reload: reloadPage }
  );

  useEffect(() => {
    const { url, handleLoadError } = pageStore.getState();
    if (!canLoad) return handleLoadError(url);
    return network.subscribe(({ isOnline }) => {
      if (isOnline && pageStore.getState().status === 'failed') reloadPage();
    });
  }, [canLoad, network, pageStore, reloadPage]);

  function reopenPage() {
    pageStore.getState().resetPage();
    setPageProfileName(profileName);
  }

  function renderContent() {
    if (isIncognito && support === 'unknown') return null;
    if (isUnsupported)
      return <FullScreenMessage icon="glasses-outline" {...browserStrings.incognitoUnsupported} />;
    if (hasSessionEnded) {
      const { title, message, reopen } = browserStrings.sessionEnded;
      return (
        <FullScreenMessage icon="eye-off-outline" title={title} message={message}>
          <Button label={reopen} onPress={reopenPage} />
        </FullScreenMessage>
      );
    }
    return (
      <>
        <PageWebView pageStore={pageStore} profileName={profileName} isBackground={isBackground} />
        {!isBackground && <PageLoadError pageStore={pageStore} />}
      </>
    );
  }

  return (
    <View onTouchStart={shortcuts.getState().handlePageTouch} style={styles.page}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
