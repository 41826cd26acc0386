import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo } from 'react';

import { Button } from '@/components/ui/Button';
import { CollectionGate } from '@/components/ui/CollectionGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { JoinedRow } from '@/components/ui/JoinedRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { CARD_GAP, SCREEN_GUTTER } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { libraryStrings } from '@/constants/strings/library';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBottomBarInset } from '@/hooks/useBottomBarInset';
import { useAppStore } from '@/hooks/useStores';

import { ArticleRow } from './ArticleRow';

export function LibraryScreen() {
  const { openReader } = useAppNavigation();
  const paddingBottom = useBottomBarInset();
  const records = useAppStore('articles', (state) => state.records);
  const articles = useMemo(
    () => [...records].sort((left, right) => (left.savedAt < right.savedAt ? 1 : -1)),
    [records]
  );

  return (
    <Screen title={commonStrings.tabs.library}>
      <CollectionGate collection="articles" loadingMessage={libraryStrings.loading}>
        {articles.length === 0 ? (
          <ScreenScrollView isCentered>
            <EmptyState icon="library-outline" {...libraryStrings.empty}>
              <Button label={libraryStrings.openWebsite} onPress={() => router.navigate('/')} />
            </EmptyState>
          </ScreenScrollView>
        ) : (
          <FlashList
            data={articles}
            keyExtractor={(article) => article.id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingTop: CARD_GAP,
              paddingHorizontal: SCREEN_GUTTER,
              paddingBottom,
            }}
            renderItem={({ item, index }) => (
              <JoinedRow isFirst={index === 0} isLast={index === articles.length - 1}>
                <ArticleRow
                  article={item}
                  onPress={() => openReader({ kind: 'saved', articleId: item.id })}
                />
              </JoinedRow>
            )}
          />
        )}
      </CollectionGate>
    </Screen>
  );
}
