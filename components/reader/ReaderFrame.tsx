import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SystemBars } from '@/components/ui/SystemBars';
import { useTheme } from '@/hooks/useTheme';

import { ReaderThemeProvider } from './ReaderThemeProvider';

interface Props {
  isEmbedded: boolean;
  children: ReactNode;
}

function PageBackground({ isEmbedded, children }: Props) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const safeAreaStyle = { paddingTop: top, paddingLeft: left, paddingRight: right };

  return (
    <View
      style={[styles.fill, !isEmbedded && safeAreaStyle, { backgroundColor: colors.backdrop[0] }]}
    >
      {!isEmbedded && <SystemBars />}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

/** The flat page, in the Reader's colours, under an article and its controls. */
export function ReaderFrame(props: Props) {
  return (
    <ReaderThemeProvider>
      <PageBackground {...props} />
    </ReaderThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
