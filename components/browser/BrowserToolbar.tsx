import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { browserStrings } from '@/constants/strings/browser';
import { commonStrings } from '@/constants/strings/common';
import { useFloatingBarOffset } from '@/hooks/useBottomBarInset';
import type { PageStore } from '@/store/pageStore';

import { AddressBar } from './AddressBar';
import { ConvertButton } from './ConvertButton';

export function BrowserToolbar({ pageStore }: { pageStore: PageStore }) {
  const marginBottom = useFloatingBarOffset();
  const canGoBack = useStore(pageStore, (state) => state.canGoBack);
  const canGoForward = useStore(pageStore, (state) => state.canGoForward);
  const { goBack, goForward } = pageStore.getState();

  return (
    <FloatingBar style={[styles.toolbar, { marginBottom }]}>
      <AddressBar pageStore={pageStore} />
      <View style={styles.buttons}>
        <IconButton
          icon="home-outline"
          label={commonStrings.tabs.home}
          onPress={() => router.dismissTo('/')}
        />
        <IconButton
          icon="chevron-back"
          label={commonStrings.back}
          disabled={!canGoBack}
          onPress={goBack}
        />
        <IconButton
          icon="chevron-forward"
          label={browserStrings.forward}
          disabled={!canGoForward}
          onPress={goForward}
        />
        <ConvertButton pageStore={pageStore} />
      </View>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  toolbar: { margin: SPACING.sm, padding: SPACING.sm, gap: SPACING.sm },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});
