import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { JoinedRow } from '@/components/ui/JoinedRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { BOTTOM_BAR_HEIGHT, CARD_GAP, SCREEN_GUTTER } from '@/constants/layout';
import { libraryStrings } from '@/constants/strings/library';
import { useBottomBarInset } from '@/hooks/useBottomBarInset';
import type { Article } from '@/lib/records/article';

import { ArticleRow } from './ArticleRow';
import { EmptyArticleList } from './EmptyArticleList';
import { SwipeableRow } from './SwipeableRow';
import { useArticleActions } from './useArticleActions';
import type { ArticleSelection } from './useArticleSelection';
import type { LibraryView } from './useLibraryView';

interface Props {
  view: LibraryView;
  selection: ArticleSelection;
  openArticleId?: string;
  onOpenArticle(articleId: string): void;
}

export function ArticleList({ view, selection, openArticleId, onOpenArticle }: Props) {
  const { articles, readingFilter, scope, searchQuery } = view;
  const { getActions, getMenuItems, overlays } = useArticleActions();
  const [menuArticle, setMenuArticle] = useState<Article | null>(null);
  const [swipedArticleId, setSwipedArticleId] = useState<string | null>(null);
  const listRef = useRef<FlashListRef<Article>>(null);
  const paddingBottom =
    useBottomBarInset() + (selection.isActive ? BOTTOM_BAR_HEIGHT + CARD_GAP : 0);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchQuery]);

  function renderArticle({ item: article, index }: ListRenderItemInfo<Article>) {
    const actions = selection.isActive ? [] : getActions([article.id]);
    const isSwiped = swipedArticleId === article.id && !selection.isActive;

    function handlePress(action: () => void) {
      // A swipe with a mouse also ends in a press.
      if (isSwiped) return;
      Keyboard.dismiss();
      setSwipedArticleId(null);
      action();
    }
    const activateArticle = selection.isActive ? selection.toggleArticle : onOpenArticle;

    return (
      <JoinedRow isFirst={index === 0} isLast={index === articles.length - 1}>
        <SwipeableRow
          actions={actions}
          isSwiped={isSwiped}
          onSwipeStart={() => setSwipedArticleId(article.id)}
          onClosed={() => setSwipedArticleId((id) => (id === article.id ? null : id))}
        >
          <ArticleRow
            article={article}
            actions={actions}
            searchQuery={searchQuery}
            isOpen={article.id === openArticleId}
            isSelected={selection.isSelected(article.id)}
            onPress={() => handlePress(() => activateArticle(article.id))}
            onOpenMenu={() => handlePress(() => setMenuArticle(article))}
          />
        </SwipeableRow>
      </JoinedRow>
    );
  }

  return (
    <>
      <FlashList
        // Another list starts at the top, without first rendering rows at the previous offset.
        key={[scope, readingFilter, searchQuery !== undefined].join()}
        ref={listRef}
        data={articles}
        keyExtractor={(article) => article.id}
        renderItem={renderArticle}
        ListEmptyComponent={<EmptyArticleList view={view} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => setSwipedArticleId(null)}
        // A mouse wheel begins no drag, and a row must be closed before it is recycled.
        onViewableItemsChanged={({ viewableItems }) =>
          setSwipedArticleId((id) => (viewableItems.some(({ key }) => key === id) ? id : null))
        }
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
      />
      {menuArticle && (
        <MenuSheet
          title={menuArticle.title}
          subtitle={menuArticle.siteName}
          items={[
            {
              icon: 'checkmark-circle',
              label: libraryStrings.actions.select,
              onPress: () => selection.selectArticles([menuArticle.id]),
            },
            ...getMenuItems(menuArticle.id),
          ]}
          onClose={() => setMenuArticle(null)}
        />
      )}
      {overlays}
    </>
  );
}
