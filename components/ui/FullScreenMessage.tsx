import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_GUTTER } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { EmptyState, type EmptyStateProps } from './EmptyState';

/** An EmptyState that covers its parent, such as a web view that failed to load. */
export function FullScreenMessage(props: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop[0] }]}
      contentContainerStyle={styles.content}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: SCREEN_GUTTER,
  },
});
