import { EmptyState } from '@/components/ui/EmptyState';
import { homeStrings } from '@/constants/strings/home';
import { useIsIncognito } from '@/hooks/useIsIncognito';
import { useAppStore } from '@/hooks/useStores';

import { FavoritesCard } from './FavoritesCard';
import { IncognitoCard } from './IncognitoCard';
import { RecentsCard } from './RecentsCard';

/** What Home shows while the address field is empty. */
export function HomeCards({ onOpen }: { onOpen(url: string): void }) {
  const isIncognito = useIsIncognito();
  const hasFavorites = useAppStore('favorites', (state) => state.favorites.length > 0);
  const hasRecents = useAppStore('visits', (state) => state.visits.length > 0) && !isIncognito;
  const { title, message } = homeStrings.empty;

  return (
    <>
      {hasFavorites && <FavoritesCard onOpen={onOpen} />}
      {hasRecents && <RecentsCard onOpen={onOpen} />}
      {isIncognito && <IncognitoCard />}
      {!hasFavorites && !hasRecents && (
        <EmptyState
          icon="compass-outline"
          title={title}
          message={isIncognito ? undefined : message}
        />
      )}
    </>
  );
}
