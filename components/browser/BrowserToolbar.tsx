import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { browserStrings } from '@/constants/strings/browser';
import { commonStrings } from '@/constants/strings/common';
import { useLayout } from '@/hooks/useLayout';
import { hasPreviousPage } from '@/store/PageState';
import type { PageStore } from '@/store/pageStore';
import type { PageVideoStore } from '@/store/video/pageVideoStore';

import { AddressBar } from './AddressBar';
import { ConvertButton } from './ConvertButton';
import { FavoriteButton } from './FavoriteButton';
import { PageMenu } from './PageMenu';
import { ToolbarFrame } from './ToolbarFrame';
import type { PageConversion } from './usePageConversion';

interface Props {
  pageStore: PageStore;
  videoStore: PageVideoStore;
  conversion: PageConversion;
  onEditAddress(): void;
  onHide(): void;
}

/** Two rows on a phone, and one in a wide window. */
export function BrowserToolbar({
  pageStore,
  videoStore,
  conversion,
  onEditAddress,
  onHide,
}: Props) {
  const isSingleRow = useLayout().hasSidebar;
  const canGoBack = useStore(pageStore, hasPreviousPage);
  const canGoForward = useStore(pageStore, (state) => state.canGoForward);
  const { goBack, goForward } = pageStore.getState();
  // Kept here, because the address bar remounts when the layout changes.
  const [menuUrl, setMenuUrl] = useState<string | null>(null);
  const addressBar = (
    <AddressBar pageStore={pageStore} onEdit={onEditAddress} onOpenMenu={setMenuUrl} />
  );

  return (
    <ToolbarFrame>
      {!isSingleRow && addressBar}
      <View style={[styles.buttons, isSingleRow ? styles.singleRow : styles.secondRow]}>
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
        {isSingleRow && <View style={styles.inlineAddress}>{addressBar}</View>}
        <ConvertButton conversion={conversion} />
        <FavoriteButton pageStore={pageStore} videoStore={videoStore} />
        <IconButton icon="expand-outline" label={browserStrings.hideControls} onPress={onHide} />
      </View>
      {menuUrl !== null && <PageMenu url={menuUrl} onClose={() => setMenuUrl(null)} />}
    </ToolbarFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  singleRow: { gap: SPACING.xs },
  secondRow: { marginHorizontal: -SPACING.sm },
  inlineAddress: { flex: 1, marginHorizontal: SPACING.xs },
});
