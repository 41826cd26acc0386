import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchField } from '@/components/ui/SearchField';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { browserStrings } from '@/constants/strings/browser';
import { commonStrings } from '@/constants/strings/common';
import { homeStrings } from '@/constants/strings/home';
import { useAddressResolver } from '@/hooks/useAddressResolver';
import { useTheme } from '@/hooks/useTheme';
import type { PageStore } from '@/store/pageStore';

import { ADDRESS_INPUT_PROPS } from './addressInputProps';
import { SuggestionsCard } from './SuggestionsCard';
import { MAX_TOOLBAR_WIDTH, ToolbarFrame } from './ToolbarFrame';

/** Dims the page and shows the address field, with suggestions above it. */
export function AddressEditor({ pageStore, onClose }: { pageStore: PageStore; onClose(): void }) {
  const { colors } = useTheme();
  const resolveAddress = useAddressResolver();
  const [initialUrl] = useState(pageStore.getState().url);
  const [text, setText] = useState(initialUrl);
  const { top, left, right } = useSafeAreaInsets();
  // Extends past the safe area that contains the editor.
  const scrimStyle = { top: -top, left: -left, right: -right, backgroundColor: colors.scrim };

  function openUrl(url: string) {
    pageStore.getState().loadUrl(url);
    onClose();
  }

  function submitAddress() {
    const url = resolveAddress(text);
    if (url) openUrl(url);
  }

  return (
    <View onAccessibilityEscape={onClose} style={[StyleSheet.absoluteFill, styles.editor]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, scrimStyle]}
      />
      {text !== initialUrl && text.trim() !== '' && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionsContent}
        >
          <SuggestionsCard text={text} onSubmit={submitAddress} onOpen={openUrl} />
        </ScrollView>
      )}
      <ToolbarFrame style={styles.bar}>
        <SearchField
          {...ADDRESS_INPUT_PROPS}
          label={browserStrings.address}
          placeholder={homeStrings.addressField}
          icon="globe-outline"
          autoFocus
          selectTextOnFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitAddress}
          style={styles.field}
        />
        <TextButton label={commonStrings.cancel} onPress={onClose} />
      </ToolbarFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { justifyContent: 'flex-end' },
  suggestions: { flexGrow: 0, width: '100%', maxWidth: MAX_TOOLBAR_WIDTH, alignSelf: 'center' },
  suggestionsContent: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
  bar: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 },
});
