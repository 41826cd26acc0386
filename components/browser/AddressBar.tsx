import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ICON_SIZE, RADIUS } from '@/constants/layout';
import { browserStrings } from '@/constants/strings/browser';
import { useTheme } from '@/hooks/useTheme';
import type { PageStore } from '@/store/pageStore';

import { HostnameButton } from './HostnameButton';

interface Props {
  pageStore: PageStore;
  onEdit(): void;
  onOpenMenu(url: string): void;
}

export function AddressBar({ pageStore, onEdit, onOpenMenu }: Props) {
  const { colors } = useTheme();
  const { url, status, progress, reloadPage, stopLoading } = useStore(pageStore);
  const isLoading = status === 'loading';

  return (
    <View style={[styles.bar, { backgroundColor: colors.mutedSurface }]}>
      <HostnameButton pageStore={pageStore} onPress={onEdit} />
      <IconButton
        icon={isLoading ? 'close' : 'refresh'}
        iconSize={ICON_SIZE.md}
        label={isLoading ? browserStrings.stop : browserStrings.reload}
        color={colors.secondaryText}
        onPress={isLoading ? stopLoading : reloadPage}
      />
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={ICON_SIZE.md}
        label={browserStrings.pageMenu}
        color={colors.secondaryText}
        onPress={() => onOpenMenu(url)}
      />
      {isLoading && (
        <ProgressBar
          label={browserStrings.loadProgress}
          progress={progress}
          style={styles.progress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderRadius: RADIUS.card, overflow: 'hidden' },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3 },
});
