import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LivePage } from '@/components/browser/LivePage';
import { READER_HEADER_HEIGHT } from '@/constants/reader';
import { usePageStore } from '@/hooks/usePageStore';
import { useStores } from '@/hooks/useStores';

import type { ViewMode } from './ReaderToolbar';

interface Props {
  url: string;
  viewMode: ViewMode;
  /** Stays true while a window is too narrow for Side by Side, so that Raw keeps its page. */
  isRawMounted: boolean;
  /** The Converted view. It stays mounted under Raw, so that it keeps its position. */
  children: ReactNode;
}

function RawPage({ url }: { url: string }) {
  return <LivePage pageStore={usePageStore(url)} />;
}

export function ArticlePanes({ url, viewMode, isRawMounted, children }: Props) {
  const { handlePageTouch } = useStores().shortcuts.getState();
  const isRawOnly = viewMode === 'raw';
  const isRawHidden = viewMode === 'converted';
  return (
    <View onTouchStart={handlePageTouch} style={styles.row}>
      <View style={[styles.pane, isRawOnly && styles.hidden]} aria-hidden={isRawOnly}>
        {children}
      </View>
      {isRawMounted && (
        <View
          aria-hidden={isRawHidden}
          collapsable={false}
          style={[
            styles.rawPane,
            viewMode === 'both' ? styles.pane : StyleSheet.absoluteFill,
            isRawHidden && styles.hidden,
          ]}
        >
          <RawPage url={url} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  rawPane: { paddingTop: READER_HEADER_HEIGHT },
});
