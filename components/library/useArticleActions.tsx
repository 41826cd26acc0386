import { useState } from 'react';

import { ArticleExportSheet } from '@/components/export/ArticleExportSheet';
import { BookExportSheet } from '@/components/export/BookExportSheet';
import type { IconName } from '@/components/ui/Icon';
import type { MenuItem } from '@/components/ui/MenuRow';
import { commonStrings } from '@/constants/strings/common';
import { exportStrings } from '@/constants/strings/export';
import { libraryStrings } from '@/constants/strings/library';
import { useStores } from '@/hooks/useStores';
import type { Article } from '@/lib/records/article';

import { FolderNameSheet } from './folders/FolderNameSheet';
import { MoveSheet } from './folders/MoveSheet';

export interface ArticleAction extends MenuItem {
  name: 'favorite' | 'move' | 'delete';
  icon: IconName;
}

interface Options {
  /** Called once a deletion is stored. */
  onDeleted?(): void;
  /** Called once a change of favorite or folder is stored. */
  onEdited?(): void;
}

interface PendingMove {
  articleIds: string[];
  step: 'selectFolder' | 'createFolder';
}

/**
 * The actions on saved articles, for menus, swipes and the selection bar. Render `overlays` in a
 * component that stays mounted after the menu closes.
 */
export function useArticleActions({ onDeleted, onEdited }: Options = {}) {
  const { articles, articleDeletion, articleEditor } = useStores();
  const [pendingMove, setPendingMove] = useState<PendingMove | null>(null);
  const [exportedArticles, setExportedArticles] = useState<Article[]>([]);

  const getArticles = (articleIds: string[]) =>
    articleIds.flatMap((id) => articles.getState().getRecord(id) ?? []);

  function getActions(articleIds: string[]): ArticleAction[] {
    const isFavorite =
      articleIds.length > 0 &&
      articleIds.every((id) => articles.getState().getRecord(id)?.isFavorite);
    return [
      {
        name: 'favorite',
        icon: isFavorite ? 'star-outline' : 'star',
        label: isFavorite ? libraryStrings.actions.unfavorite : libraryStrings.actions.favorite,
        async onPress() {
          if (await articleEditor.getState().setFavorite(articleIds, !isFavorite)) onEdited?.();
        },
      },
      {
        name: 'move',
        icon: 'folder',
        label: libraryStrings.actions.move,
        onPress: () => setPendingMove({ articleIds, step: 'selectFolder' }),
      },
      {
        name: 'delete',
        icon: 'trash',
        label: commonStrings.delete,
        isDestructive: true,
        async onPress() {
          if (await articleDeletion.getState().deleteArticles(articleIds)) onDeleted?.();
        },
      },
    ];
  }

  /** Separate from getActions, because a swipe does not offer it. */
  function getExportAction(articleIds: string[]): Omit<ArticleAction, 'name'> {
    return {
      icon: 'share',
      label: exportStrings.export,
      onPress: () => setExportedArticles(getArticles(articleIds)),
    };
  }

  /** Returns no items for an article that is not in the library. */
  function getMenuItems(articleId: string): MenuItem[] {
    if (!articles.getState().getRecord(articleId)) return [];
    return [getExportAction([articleId]), ...getActions([articleId])];
  }

  function renderMoveStep({ articleIds, step }: PendingMove) {
    const closeStep = () => setPendingMove(null);
    async function moveArticles(folderId: string | null) {
      if (await articleEditor.getState().moveArticles(articleIds, folderId)) onEdited?.();
    }

    return step === 'selectFolder' ? (
      <MoveSheet
        articles={getArticles(articleIds)}
        onSelectFolder={moveArticles}
        onCreateFolder={() => setPendingMove({ articleIds, step: 'createFolder' })}
        onClose={closeStep}
      />
    ) : (
      <FolderNameSheet
        submitLabel={libraryStrings.folders.confirmCreateAndMove}
        onSaved={({ id }) => moveArticles(id)}
        onClose={closeStep}
      />
    );
  }

  function renderExportSheet() {
    if (exportedArticles.length === 0) return null;
    const closeSheet = () => setExportedArticles([]);
    return exportedArticles.length === 1 ? (
      <ArticleExportSheet article={exportedArticles[0]} onClose={closeSheet} />
    ) : (
      <BookExportSheet articles={exportedArticles} onClose={closeSheet} />
    );
  }

  const overlays = pendingMove ? renderMoveStep(pendingMove) : renderExportSheet();
  return { getActions, getExportAction, getMenuItems, overlays };
}
