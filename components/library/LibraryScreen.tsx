import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useLayout } from '@/hooks/useLayout';
import { useAppStore } from '@/hooks/useStores';
import type { ReaderFocus } from '@/lib/reader/ReaderTarget';

import { LibraryListPane } from './LibraryListPane';
import { LibraryReaderPane, type OpenArticle } from './LibraryReaderPane';

const LIST_PANE_WIDTH = 400;

export function LibraryScreen() {
  const { openReader } = useAppNavigation();
  const { hasSplitView } = useLayout();
  const [lastOpened, setLastOpened] = useState<OpenArticle | null>(null);
  const hasArticles = useAppStore('articles', (state) => state.records.length > 0);
  const openArticle = useAppStore('articles', (state) =>
    lastOpened && state.getRecord(lastOpened.articleId) ? lastOpened : null
  );
  const closeArticle = () => setLastOpened(null);
  useBackHandler(openArticle !== null, closeArticle);

  function showArticle(articleId: string, focus?: ReaderFocus) {
    if (!hasSplitView) return openReader({ kind: 'saved', articleId, focus });
    setLastOpened({ articleId, focus, key: (lastOpened?.key ?? 0) + 1 });
  }

  const isSplit = hasSplitView && hasArticles;
  // When the window narrows, the open Reader stays mounted and takes the place of the list.
  const isListHidden = !isSplit && openArticle !== null;

  return (
    <View style={styles.panes}>
      <View
        aria-hidden={isListHidden}
        style={[isSplit ? styles.listPane : styles.fill, isListHidden && styles.hidden]}
      >
        <LibraryListPane openArticleId={openArticle?.articleId} onOpenArticle={showArticle} />
      </View>
      {(isSplit || isListHidden) && (
        <LibraryReaderPane article={openArticle} isBesideList={isSplit} onClose={closeArticle} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  fill: { flex: 1 },
  listPane: { width: LIST_PANE_WIDTH },
  // Under `display: 'none'` FlashList measures every row as empty, and so renders all of them.
  hidden: {
    position: 'absolute',
    width: LIST_PANE_WIDTH,
    height: '100%',
    right: '100%',
    opacity: 0,
  },
});
