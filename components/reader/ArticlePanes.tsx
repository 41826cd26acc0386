import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LivePage } from '@/components/browser/LivePage';
import { READER_HEADER_HEIGHT } from '@/constants/reader';
import { usePageStore } from '@/hooks/usePageStore';

import type { ViewMode } from './ReaderToolbar';

interface Props {
  url: string;
  viewMode: ViewMode;
  /** The Converted view. It stays mounted under Raw, so that it keeps its position. */
  children: ReactNode;
}

function RawPage({ url }: { url: string }) {
  return <LivePage pageStore={usePageStore(url)} />;
}

export function ArticlePanes({ url, viewMode, children }: Props) {
  const isRawOnly = viewMode === 'raw';
  return (
    <View style={styles.row}>
      <View style={[styles.pane, isRawOnly && styles.hidden]} aria-hidden={isRawOnly}>
        {children}
      </View>
      {viewMode !== 'converted' && (
        <View style={[styles.rawPane, isRawOnly ? StyleSheet.absoluteFill : styles.pane]}>
          <RawPage url={url} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  hidden: { opacity: 0 },
  rawPane: { paddingTop: READER_HEADER_HEIGHT },
});
