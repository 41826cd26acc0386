import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { READER_HEADER_HEIGHT } from '@/constants/reader';
import { commonStrings } from '@/constants/strings/common';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  onBack?(): void;
  children?: ReactNode;
}

/** The bar over the top of the page. */
export function ReaderHeader({ onBack, children }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.header, { backgroundColor: colors.backdrop[0] }]}>
      {onBack && <IconButton icon="chevron-back" label={commonStrings.back} onPress={onBack} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: READER_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
