import { router, Stack } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { PlayNativelyChip } from '@/components/video/PlayNativelyChip';
import { ResumePrompt } from '@/components/video/ResumePrompt';
import { usePageVideoStore } from '@/components/video/usePageVideoStore';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useDismissHandler } from '@/hooks/useDismissHandler';
import { usePageStore } from '@/hooks/usePageStore';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useStores } from '@/hooks/useStores';
import { observeVisits } from '@/store/observeVisits';
import { hasPreviousPage } from '@/store/PageState';

import { AddressEditor } from './AddressEditor';
import { BrowserToolbar } from './BrowserToolbar';
import { HiddenControls } from './HiddenControls';
import { LivePage } from './LivePage';
import { usePageConversion } from './usePageConversion';
import { INTERRUPTION_COOLDOWN_MS, usePageShortcuts } from './usePageShortcuts';

export function BrowserScreen({ request }: { request: { url: string } }) {
  const { preferences, visits } = useStores();
  const pageStore = usePageStore(request.url);
  const videoStore = usePageVideoStore(pageStore);
  const initialRequest = useRef(request);
  const canGoBack = useStore(pageStore, hasPreviousPage);
  const [controls, setControls] = useState<'toolbar' | 'editor' | 'hidden'>('toolbar');
  const showToolbar = () => setControls('toolbar');
  const editAddress = () => setControls('editor');
  const { goBack, goForward, reloadPage } = pageStore.getState();
  const conversion = usePageConversion(pageStore);

  useEffect(() => {
    if (request !== initialRequest.current) pageStore.getState().loadUrl(request.url);
  }, [pageStore, request]);

  useEffect(() => {
    if (preferences.getState().browsingMode === 'standard')
      return observeVisits(pageStore, visits.getState().recordVisit);
  }, [pageStore, preferences, visits]);

  useShortcuts({ address: editAddress, back: router.back, forward: goForward, reload: reloadPage });
  useDismissHandler(controls !== 'toolbar', showToolbar);
  useBackHandler(controls === 'toolbar' && canGoBack, goBack);
  usePageShortcuts(
    pageStore,
    { address: editAddress, escape: controls === 'hidden' ? showToolbar : undefined },
    INTERRUPTION_COOLDOWN_MS
  );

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
              conversion={conversion}
              onEditAddress={editAddress}
              onHide={() => setControls('hidden')}
            />
          )}
          {controls === 'editor' && <AddressEditor pageStore={pageStore} onClose={showToolbar} />}
        </View>
      </KeyboardAvoidingView>
      {controls === 'hidden' && <HiddenControls onShow={showToolbar} />}
      <ResumePrompt pageStore={pageStore} videoStore={videoStore} />
      {conversion.replaceDialog}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
