import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Divider } from './Divider';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Frames one row of a virtualized list, so that consecutive rows look like one striped card. */
export function JoinedRow({ isFirst, isLast, children }: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.row, borderColor: colors.cardBorder },
      ]}
    >
      {children}
      {!isLast && <Divider />}
      <View style={[styles.stripe, { backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: BORDER_WIDTH, borderRightWidth: BORDER_WIDTH, overflow: 'hidden' },
  first: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3, opacity: 0.6 },
});
