import { createStore } from 'zustand/vanilla';

import { MAX_FAVORITE_COUNT, MAX_URL_LENGTH } from '@/constants/limits';
import { browserStrings } from '@/constants/strings/browser';
import { commonStrings } from '@/constants/strings/common';
import { savedSitesStrings } from '@/constants/strings/savedSites';
import { createUrlMatcher } from '@/lib/address/createUrlMatcher';
import { favoriteSchema, type Favorite } from '@/lib/records/favorite';
import { createTimestamp } from '@/lib/records/record';
import { countStorableSites } from '@/lib/records/site';
import { parseValidItems } from '@/lib/storage/parseValidItems';
import { normalizeTitle } from '@/lib/text/normalizeTitle';

import { createPersistedValue } from './persistedValue';
import type { StoreContext } from './StoreContext';

interface FavoritesState {
  /** Oldest first, so that a tile keeps its position in the grid. */
  favorites: Favorite[];
  loadFavorites(): Promise<void>;
  /** Resolves whether the page is now a Favorite. A refusal is shown as a toast. */
  addFavorite(page: Pick<Favorite, 'url' | 'title' | 'kind'>): Promise<boolean>;
  renameFavorite(id: string, title: string): Promise<boolean>;
  /** Offers Undo. */
  removeFavorite(favorite: Favorite): Promise<void>;
}

export function findFavorite(favorites: Favorite[], url: string): Favorite | undefined {
  const matchesUrl = createUrlMatcher(url);
  return favorites.find((favorite) => matchesUrl(favorite.url));
}

export function createFavoritesStore(context: StoreContext) {
  const { showToast, showError } = context.toast.getState();

  return createStore<FavoritesState>((set, get) => {
    const { loadValue, updateValue } = createPersistedValue<Favorite[]>(context, {
      name: 'favorites',
      parseValue: (value) => parseValidItems(favoriteSchema, value),
      onChange: (favorites) => set({ favorites }),
    });

    function insertFavorite(favorite: Favorite) {
      return updateValue((favorites) => {
        if (findFavorite(favorites, favorite.url)) return favorites;
        const nextFavorites = [...favorites, favorite];
        if (countStorableSites(nextFavorites, MAX_FAVORITE_COUNT) < nextFavorites.length) {
          showError(savedSitesStrings.favoritesFull(favorites.length));
          return favorites;
        }
        return nextFavorites.sort(
          (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt)
        );
      });
    }

    return {
      favorites: [],
      loadFavorites: loadValue,

      async addFavorite({ url, title, kind }) {
        if (url.length > MAX_URL_LENGTH) {
          showError(browserStrings.addressTooLong);
          return false;
        }
        await insertFavorite({
          id: context.crypto.createUuid(),
          url,
          title: normalizeTitle(title),
          kind,
          createdAt: createTimestamp(),
        });
        return findFavorite(get().favorites, url) !== undefined;
      },

      renameFavorite: (id, title) =>
        updateValue((favorites) =>
          favorites.map((favorite) =>
            favorite.id === id ? { ...favorite, title: normalizeTitle(title) } : favorite
          )
        ),

      async removeFavorite(favorite) {
        const isRemoved = await updateValue((favorites) =>
          favorites.filter(({ id }) => id !== favorite.id)
        );
        if (!isRemoved) return;
        showToast({
          message: savedSitesStrings.favoriteRemoved,
          action: { label: commonStrings.undo, onPress: () => insertFavorite(favorite) },
        });
      },
    };
  });
}
