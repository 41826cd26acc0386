import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RenameFavoriteSheet } from '@/components/savedSites/RenameFavoriteSheet';
import { openSavedSites } from '@/components/savedSites/savedSitesTabs';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { homeStrings } from '@/constants/strings/home';
import { savedSitesStrings } from '@/constants/strings/savedSites';
import { useLayout } from '@/hooks/useLayout';
import { useAppStore } from '@/hooks/useStores';
import { getDisplayHostname } from '@/lib/address/getDisplayHostname';
import type { Favorite } from '@/lib/records/favorite';
import { getSiteTitle } from '@/lib/records/site';

import { FavoriteTile } from './FavoriteTile';

const MAX_TILE_COUNT = 12;

export function FavoritesCard({ onOpen }: { onOpen(url: string): void }) {
  const { hasLargeText, hasSidebar } = useLayout();
  const columnCount = (hasSidebar ? 6 : 4) / (hasLargeText ? 2 : 1);
  const { favorites, removeFavorite } = useAppStore('favorites', (state) => state);
  const [isEditing, setIsEditing] = useState(false);
  const [menuFavorite, setMenuFavorite] = useState<Favorite | null>(null);
  const [renamedFavorite, setRenamedFavorite] = useState<Favorite | null>(null);

  return (
    <Card>
      <CardHeading
        icon="star"
        title={savedSitesStrings.tabs.favorites}
        action={{
          label: isEditing ? commonStrings.done : commonStrings.edit,
          onPress: () => setIsEditing(!isEditing),
        }}
      />
      <View style={styles.grid}>
        {favorites.slice(0, MAX_TILE_COUNT).map((favorite) => (
          // Rounded down, so that rounding errors never wrap the last column.
          <View key={favorite.id} style={{ width: `${Math.floor(1_000 / columnCount) / 10}%` }}>
            <FavoriteTile
              favorite={favorite}
              isEditing={isEditing}
              onOpen={() => onOpen(favorite.url)}
              onEdit={() => setMenuFavorite(favorite)}
            />
          </View>
        ))}
      </View>
      {favorites.length > MAX_TILE_COUNT && (
        <TextButton
          label={homeStrings.seeAllFavorites(favorites.length)}
          onPress={() => openSavedSites('favorites')}
          style={styles.seeAll}
        />
      )}
      {menuFavorite && (
        <MenuSheet
          title={getSiteTitle(menuFavorite)}
          subtitle={getDisplayHostname(menuFavorite.url)}
          items={[
            {
              label: savedSitesStrings.rename,
              icon: 'create-outline',
              onPress: () => setRenamedFavorite(menuFavorite),
            },
            {
              label: savedSitesStrings.remove,
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => removeFavorite(menuFavorite),
            },
          ]}
          onClose={() => setMenuFavorite(null)}
        />
      )}
      {renamedFavorite && (
        <RenameFavoriteSheet favorite={renamedFavorite} onClose={() => setRenamedFavorite(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.sm,
  },
  seeAll: { marginVertical: -SPACING.sm },
});
