import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { FloatingBar } from './FloatingBar';

export interface HeaderProps {
  title: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, leading, actions }: HeaderProps) {
  return (
    <FloatingBar style={styles.header}>
      {leading}
      <AppText
        variant="screenTitle"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    zIndex: 1,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
