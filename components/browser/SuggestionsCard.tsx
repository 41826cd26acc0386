import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { SiteRow } from '@/components/savedSites/SiteRow';
import { TILE_SIZE, TileRow } from '@/components/savedSites/TileRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { SPACING } from '@/constants/layout';
import { SEARCH_ENGINES } from '@/constants/searchEngines';
import { browserStrings } from '@/constants/strings/browser';
import { useIsIncognito } from '@/hooks/useIsIncognito';
import { useAppStore } from '@/hooks/useStores';
import { parseAddressInput } from '@/lib/address/parseAddressInput';
import { createSuggestionIndex, findSuggestions } from '@/lib/address/suggestions';

const strings = browserStrings.suggestions;

interface Props {
  /** The address field's text, which must not be blank. */
  text: string;
  onSubmit(): void;
  onOpen(url: string): void;
}

/** Shows what Go will do, then matching Favorites and, in Standard mode, History. */
export function SuggestionsCard({ text, onSubmit, onOpen }: Props) {
  const isIncognito = useIsIncognito();
  const favorites = useAppStore('favorites', (state) => state.favorites);
  const visits = useAppStore('visits', (state) => state.visits);
  const searchEngine = useAppStore('preferences', (state) => SEARCH_ENGINES[state.searchEngine]);
  const index = useMemo(
    () => createSuggestionIndex(favorites, isIncognito ? [] : visits),
    [favorites, isIncognito, visits]
  );

  const input = parseAddressInput(text);
  if (!input) {
    return (
      <Card>
        <AppText>{browserStrings.addressTooLong}</AppText>
      </Card>
    );
  }

  const isSearch = input.kind === 'search';
  return (
    <Card isPadded={false} role="group" aria-label={strings.label} style={styles.card}>
      <TileRow
        tile={<IconDisc icon={isSearch ? 'search' : 'globe-outline'} size={TILE_SIZE} />}
        title={text.trim()}
        caption={isSearch ? strings.searchWith(searchEngine.name) : strings.openAddress}
        onPress={onSubmit}
      />
      {findSuggestions(index, text).map((suggestion) => (
        <SiteRow
          key={suggestion.url}
          site={suggestion}
          detail={suggestion.isFavorite ? strings.favorite : undefined}
          onPress={() => onOpen(suggestion.url)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
});
