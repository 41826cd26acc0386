import { router } from 'expo-router';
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
import { ToolbarFrame } from './ToolbarFrame';

interface Props {
  pageStore: PageStore;
  videoStore: PageVideoStore;
  onEditAddress(): void;
  onHide(): void;
}

/** Two rows on a phone, and one in a wide window. */
export function BrowserToolbar({ pageStore, videoStore, onEditAddress, onHide }: Props) {
  const isSingleRow = useLayout().hasSidebar;
  const canGoBack = useStore(pageStore, hasPreviousPage);
  const canGoForward = useStore(pageStore, (state) => state.canGoForward);
  const { goBack, goForward } = pageStore.getState();

  return (
    <ToolbarFrame>
      {!isSingleRow && <AddressBar pageStore={pageStore} onEdit={onEditAddress} />}
      <View style={[styles.buttons, isSingleRow ? styles.singleRow : styles.secondRow]}>
        <IconButton
          icon="home-outline"
          label={commonStrings.tabs.home}
          onPress={() => router.dismissTo('/')}
          style={styles.iconButton}
        />
        <IconButton
          icon="chevron-back"
          label={commonStrings.back}
          disabled={!canGoBack}
          onPress={goBack}
          style={styles.iconButton}
        />
        <IconButton
          icon="chevron-forward"
          label={browserStrings.forward}
          disabled={!canGoForward}
          onPress={goForward}
          style={styles.iconButton}
        />
        {isSingleRow && (
          <View style={styles.inlineAddress}>
            <AddressBar pageStore={pageStore} onEdit={onEditAddress} />
          </View>
        )}
        <ConvertButton pageStore={pageStore} />
        <FavoriteButton pageStore={pageStore} videoStore={videoStore} style={styles.iconButton} />
        <IconButton
          icon="expand-outline"
          label={browserStrings.hideControls}
          onPress={onHide}
          style={styles.iconButton}
        />
      </View>
    </ToolbarFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  singleRow: { gap: SPACING.xs },
  secondRow: { marginHorizontal: -SPACING.sm },
  inlineAddress: { flex: 1, marginHorizontal: SPACING.xs },
  // Still 44 wide in a window of 320.
  iconButton: { flexShrink: 1 },
});
