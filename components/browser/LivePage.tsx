import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { parseHttpUrl } from '@/lib/address/parseHttpUrl';
import { useServices } from '@/services/ServicesContext';
import type { PageStore } from '@/store/pageStore';

import { PageLoadError } from './PageLoadError';

interface Props {
  pageStore: PageStore;
  /** Set for a page that is loaded only to be converted, and that the user never sees. */
  isBackground?: boolean;
}

/** Renders a website. The Browser, the Raw view and previews all use this component. */
export function LivePage({ pageStore, isBackground }: Props) {
  const { WebView } = useServices();
  const source = useStore(pageStore, (state) => state.source);
  const { attachWebView, handleNavigation, handleProgress, handleLoadError, handleMessage } =
    pageStore.getState();

  return (
    <View style={styles.page}>
      <WebView
        ref={attachWebView}
        source={source}
        // The library hands URLs outside this list to other apps without asking.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) =>
          parseHttpUrl(url) !== null || url.startsWith('about:')
        }
        onNavigationStateChange={handleNavigation}
        onLoadProgress={({ nativeEvent }) => handleProgress(nativeEvent.progress)}
        onMessage={({ nativeEvent }) => handleMessage(nativeEvent)}
        onError={(event) => {
          // Suppresses the library's own error view.
          event.preventDefault();
          handleLoadError();
        }}
      />
      {!isBackground && <PageLoadError pageStore={pageStore} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
