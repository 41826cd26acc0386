import { createStore } from 'zustand/vanilla';

import { commonStrings } from '@/constants/strings/common';
import { libraryStrings } from '@/constants/strings/library';
import type { Article } from '@/lib/records/article';
import { updateRecord } from '@/lib/records/record';

import type { StoreContext } from './StoreContext';

type EditableField = 'folderId' | 'isFavorite';

/** Each action takes one write, offers Undo, and resolves to whether the change was stored. */
interface ArticleEditorState {
  setFavorite(articleIds: string[], isFavorite: boolean): Promise<boolean>;
  /** A `folderId` of `null` is Unfiled. */
  moveArticles(articleIds: string[], folderId: string | null): Promise<boolean>;
}

export function createArticleEditorStore({ articles, folders, toast }: StoreContext) {
  const { getRecord, updateRecords, upsertRecords } = articles.getState();

  /** Reverts only `field`, so that other changes made since are kept. */
  function revertField(previousArticles: Article[], field: EditableField) {
    return upsertRecords(() =>
      previousArticles.flatMap((previous) => {
        const current = getRecord(previous.id);
        return current ? updateRecord(current, { [field]: previous[field] }) : [];
      })
    );
  }

  async function setField<Field extends EditableField>(
    articleIds: string[],
    field: Field,
    value: Article[Field],
    formatMessage: (changedCount: number) => string
  ) {
    const previousArticles = articleIds
      .flatMap((id) => getRecord(id) ?? [])
      .filter((article) => article[field] !== value);
    if (previousArticles.length === 0) return true;

    const changedIds = previousArticles.map(({ id }) => id);
    if (!(await updateRecords(changedIds, { [field]: value }))) return false;
    toast.getState().showToast({
      message: formatMessage(changedIds.length),
      action: { label: commonStrings.undo, onPress: () => revertField(previousArticles, field) },
    });
    return true;
  }

  return createStore<ArticleEditorState>(() => ({
    setFavorite(articleIds, isFavorite) {
      const { favorited, unfavorited } = libraryStrings.toasts;
      return setField(articleIds, 'isFavorite', isFavorite, isFavorite ? favorited : unfavorited);
    },

    moveArticles(articleIds, folderId) {
      const folder = folderId ? folders.getState().getRecord(folderId) : undefined;
      return setField(articleIds, 'folderId', folder?.id ?? null, (changedCount) =>
        libraryStrings.toasts.moved(changedCount, folder?.name ?? libraryStrings.scopes.unfiled)
      );
    },
  }));
}
