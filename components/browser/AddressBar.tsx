import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { browserStrings } from '@/constants/strings/browser';
import { useAddressResolver } from '@/hooks/useAddressResolver';
import { useTheme } from '@/hooks/useTheme';
import { getDisplayHostname } from '@/lib/address/getDisplayHostname';
import type { PageStore } from '@/store/pageStore';

import { ADDRESS_INPUT_PROPS } from './addressInputProps';

export function AddressBar({ pageStore }: { pageStore: PageStore }) {
  const { colors } = useTheme();
  const { url, status, progress, loadUrl, reloadPage, stopLoading } = useStore(pageStore);
  const resolveAddress = useAddressResolver();
  const [draftText, setDraftText] = useState<string | null>(null);
  const hostname = getDisplayHostname(url);
  const isLoading = status === 'loading';

  function submitAddress(text: string) {
    const nextUrl = resolveAddress(text);
    if (nextUrl) loadUrl(nextUrl);
    setDraftText(null);
  }

  if (draftText !== null) {
    return (
      <TextField
        {...ADDRESS_INPUT_PROPS}
        label={browserStrings.address}
        autoFocus
        selectTextOnFocus
        value={draftText}
        onChangeText={setDraftText}
        onSubmitEditing={() => submitAddress(draftText)}
        onBlur={() => setDraftText(null)}
      />
    );
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.mutedSurface }]}>
      <Touchable
        aria-label={browserStrings.editAddress(hostname)}
        onPress={() => setDraftText(url)}
        style={styles.address}
      >
        <AppText variant="rowTitle" numberOfLines={1} ellipsizeMode="head">
          {hostname}
        </AppText>
      </Touchable>
      <IconButton
        icon={isLoading ? 'close' : 'refresh'}
        iconSize={ICON_SIZE.md}
        label={isLoading ? browserStrings.stop : browserStrings.reload}
        color={colors.secondaryText}
        onPress={isLoading ? stopLoading : reloadPage}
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
  address: { flex: 1, justifyContent: 'center', paddingLeft: SPACING.lg },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3 },
});
