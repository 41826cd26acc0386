import { StyleSheet } from 'react-native';

import { ListSearchField } from '@/components/ui/ListSearchField';
import { CARD_GAP, SCREEN_GUTTER } from '@/constants/layout';
import { MAX_SEARCH_QUERY_LENGTH } from '@/constants/limits';
import { libraryStrings } from '@/constants/strings/library';
import { useAppStore } from '@/hooks/useStores';

/** Subscribes to the query itself, so that a keystroke does not render the list. */
export function ArticleSearchField() {
  const query = useAppStore('articleSearch', (state) => state.query);
  const setQuery = useAppStore('articleSearch', (state) => state.setQuery);
  return (
    <ListSearchField
      label={libraryStrings.search.field}
      maxLength={MAX_SEARCH_QUERY_LENGTH}
      value={query}
      onChangeText={setQuery}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginTop: CARD_GAP, marginHorizontal: SCREEN_GUTTER },
});
