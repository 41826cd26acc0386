import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CARD_GAP, SCREEN_GUTTER } from '@/constants/layout';
import { useBottomBarInset } from '@/hooks/useBottomBarInset';

interface Props {
  /** Centres short content vertically, as for an empty state. */
  isCentered?: boolean;
  children: ReactNode;
}

/** A scrolling column of cards that ends clear of the bottom bar. */
export function ScreenScrollView({ isCentered, children }: Props) {
  const paddingBottom = useBottomBarInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, isCentered && styles.centered, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingTop: CARD_GAP, paddingHorizontal: SCREEN_GUTTER },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
