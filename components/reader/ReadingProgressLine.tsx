import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { readerStrings } from '@/constants/strings/reader';
import type { ArticleViewStore } from '@/store/articleViewStore';

const LINE_HEIGHT = 2;

/** Hangs below the header, so that it stays in view when the header slides away. */
export function ReadingProgressLine({ viewStore }: { viewStore: ArticleViewStore }) {
  const progress = useStore(viewStore, (state) => state.position?.progress ?? 0);
  return (
    <ProgressBar label={readerStrings.readingProgress} progress={progress} style={styles.line} />
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -LINE_HEIGHT,
    height: LINE_HEIGHT,
    borderRadius: 0,
  },
});
