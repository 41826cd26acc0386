import { useMemo } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { browserStrings } from '@/constants/strings/browser';
import { useAppStore, useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { findFavorite } from '@/store/favoritesStore';
import { isShowingDocument } from '@/store/PageState';
import type { PageStore } from '@/store/pageStore';
import type { PageVideoStore } from '@/store/video/pageVideoStore';

interface Props {
  pageStore: PageStore;
  videoStore: PageVideoStore;
}

export function FavoriteButton({ pageStore, videoStore }: Props) {
  const { colors } = useTheme();
  const { toast } = useStores();
  const { favorites, addFavorite, removeFavorite } = useAppStore('favorites', (state) => state);
  const url = useStore(pageStore, (state) => state.url);
  const hasDocument = useStore(pageStore, isShowingDocument);
  const favorite = useMemo(() => findFavorite(favorites, url), [favorites, url]);

  async function toggleFavorite() {
    if (favorite) return removeFavorite(favorite);
    const kind = videoStore.getState().hasVideo ? 'watch' : 'site';
    if (await addFavorite({ url, title: pageStore.getState().title, kind }))
      toast.getState().showToast({ message: browserStrings.favoriteAdded, tone: 'success' });
  }

  return (
    <IconButton
      icon={favorite ? 'star' : 'star-outline'}
      color={favorite && colors.accent}
      label={favorite ? browserStrings.removeFavorite : browserStrings.addFavorite}
      disabled={!favorite && !hasDocument}
      onPress={toggleFavorite}
    />
  );
}
