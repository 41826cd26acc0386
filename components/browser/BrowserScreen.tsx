import { Stack } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { PlayNativelyChip } from '@/components/video/PlayNativelyChip';
import { ResumePrompt } from '@/components/video/ResumePrompt';
import { usePageVideoStore } from '@/components/video/usePageVideoStore';
import { useBackHandler } from '@/hooks/useBackHandler';
import { usePageStore } from '@/hooks/usePageStore';
import { useStores } from '@/hooks/useStores';
import { observeVisits } from '@/store/observeVisits';
import { hasPreviousPage } from '@/store/PageState';

import { AddressEditor } from './AddressEditor';
import { BrowserToolbar } from './BrowserToolbar';
import { HiddenControls } from './HiddenControls';
import { LivePage } from './LivePage';

export function BrowserScreen({ request }: { request: { url: string } }) {
  const { preferences, visits } = useStores();
  const pageStore = usePageStore(request.url);
  const videoStore = usePageVideoStore(pageStore);
  const initialRequest = useRef(request);
  const canGoBack = useStore(pageStore, hasPreviousPage);
  const [controls, setControls] = useState<'toolbar' | 'editor' | 'hidden'>('toolbar');
  const showToolbar = () => setControls('toolbar');

  useEffect(() => {
    if (request !== initialRequest.current) pageStore.getState().loadUrl(request.url);
  }, [pageStore, request]);

  useEffect(() => {
    if (preferences.getState().browsingMode === 'standard')
      return observeVisits(pageStore, visits.getState().recordVisit);
  }, [pageStore, preferences, visits]);

  useBackHandler(controls !== 'toolbar', showToolbar);
  useBackHandler(controls === 'toolbar' && canGoBack, pageStore.getState().goBack);

  return (
    <SafeAreaView
      edges={controls === 'hidden' ? undefined : ['top', 'left', 'right']}
      style={styles.fill}
    >
      {/* On iOS the edge swipe belongs to the web view while it has a page to go back to. */}
      <Stack.Screen options={{ gestureEnabled: !canGoBack, fullScreenGestureEnabled: false }} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <View style={styles.fill} aria-hidden={controls === 'editor'} collapsable={false}>
            <LivePage pageStore={pageStore} />
            {controls === 'toolbar' && <PlayNativelyChip videoStore={videoStore} />}
          </View>
          {controls === 'toolbar' && (
            <BrowserToolbar
              pageStore={pageStore}
              videoStore={videoStore}
              onEditAddress={() => setControls('editor')}
              onHide={() => setControls('hidden')}
            />
          )}
          {controls === 'editor' && <AddressEditor pageStore={pageStore} onClose={showToolbar} />}
        </View>
      </KeyboardAvoidingView>
      {controls === 'hidden' && <HiddenControls onShow={showToolbar} />}
      <ResumePrompt pageStore={pageStore} videoStore={videoStore} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
