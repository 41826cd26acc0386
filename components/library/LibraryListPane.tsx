import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { SerialProgressCard } from '@/components/serial/SerialProgressCard';
import { Button } from '@/components/ui/Button';
import { CollectionGate } from '@/components/ui/CollectionGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { CARD_GAP, SCREEN_GUTTER } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { libraryStrings } from '@/constants/strings/library';
import type { ReaderFocus } from '@/lib/reader/ReaderTarget';

import { ArticleList } from './ArticleList';
import { LibraryHeaderActions } from './LibraryHeaderActions';
import { ListSummary } from './ListSummary';
import { ScopePills } from './ScopePills';
import { ArticleSearchField } from './search/ArticleSearchField';
import { IndexStatus } from './search/IndexStatus';
import { SelectionBar } from './SelectionBar';
import { SelectionHeaderActions } from './SelectionHeaderActions';
import { useArticleSelection } from './useArticleSelection';
import { useLibraryView } from './useLibraryView';

interface Props {
  /** The article shown beside the list. */
  openArticleId?: string;
  onOpenArticle(articleId: string, focus?: ReaderFocus): void;
}

export function LibraryListPane({ openArticleId, onOpenArticle }: Props) {
  const view = useLibraryView();
  const selection = useArticleSelection(view.articles);
  const query = view.searchQuery;

  const header = selection.isActive
    ? {
        title: libraryStrings.selection.title(selection.selectedIds.length),
        actions: <SelectionHeaderActions selection={selection} />,
      }
    : {
        title: commonStrings.tabs.library,
        actions: (
          <LibraryHeaderActions view={view} onStartSelection={() => selection.selectArticles([])} />
        ),
      };

  return (
    <Screen {...header}>
      <CollectionGate collection="articles" loadingMessage={libraryStrings.loading}>
        {view.isLibraryEmpty ? (
          <ScreenScrollView isCentered>
            <EmptyState icon="library-outline" {...libraryStrings.empty}>
              <Button label={libraryStrings.openWebsite} onPress={() => router.navigate('/')} />
            </EmptyState>
          </ScreenScrollView>
        ) : (
          <>
            <ArticleSearchField />
            <ScopePills view={view} />
            <SerialProgressCard style={styles.serialProgress} />
            <IndexStatus />
            <ListSummary view={view} />
            <ArticleList
              view={view}
              selection={selection}
              openArticleId={openArticleId}
              onOpenArticle={(id) =>
                onOpenArticle(id, query ? { kind: 'search', query } : undefined)
              }
            />
            {selection.isActive && <SelectionBar selection={selection} />}
          </>
        )}
      </CollectionGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  serialProgress: { marginHorizontal: SCREEN_GUTTER, marginBottom: CARD_GAP },
});
