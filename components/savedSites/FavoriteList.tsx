import { useMemo, useState } from 'react';

import { savedSitesStrings } from '@/constants/strings/savedSites';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useStores';
import type { Favorite } from '@/lib/records/favorite';
import { getSiteTitle } from '@/lib/records/site';
import { groupSites } from '@/lib/savedSites/listSiteRows';

import { RenameFavoriteSheet } from './RenameFavoriteSheet';
import { SiteList } from './SiteList';
import { SiteRow } from './SiteRow';

export function FavoriteList() {
  const { openBrowser } = useAppNavigation();
  const { favorites, removeFavorite } = useAppStore('favorites', (state) => state);
  const [renamedFavorite, setRenamedFavorite] = useState<Favorite | null>(null);
  const groups = useMemo(
    () => groupSites(favorites, ({ kind }) => savedSitesStrings.favoriteKinds[kind]),
    [favorites]
  );

  return (
    <>
      <SiteList
        groups={groups}
        emptyState={{ icon: 'star-outline', ...savedSitesStrings.empty.favorites }}
        renderSite={(favorite) => (
          <SiteRow
            site={favorite}
            isWatch={favorite.kind === 'watch'}
            onPress={() => openBrowser(favorite.url)}
            actions={[
              {
                icon: 'create-outline',
                label: savedSitesStrings.renameSite(getSiteTitle(favorite)),
                onPress: () => setRenamedFavorite(favorite),
              },
              {
                icon: 'close',
                label: savedSitesStrings.deleteSite(getSiteTitle(favorite)),
                onPress: () => removeFavorite(favorite),
              },
            ]}
          />
        )}
      />
      {renamedFavorite && (
        <RenameFavoriteSheet favorite={renamedFavorite} onClose={() => setRenamedFavorite(null)} />
      )}
    </>
  );
}
