import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { usePageStore } from '@/hooks/usePageStore';

import { BrowserToolbar } from './BrowserToolbar';
import { LivePage } from './LivePage';

export function BrowserScreen({ request }: { request: { url: string } }) {
  const pageStore = usePageStore(request.url);
  const initialRequest = useRef(request);

  useEffect(() => {
    if (request !== initialRequest.current) pageStore.getState().loadUrl(request.url);
  }, [pageStore, request]);

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <LivePage pageStore={pageStore} />
        <BrowserToolbar pageStore={pageStore} />
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
