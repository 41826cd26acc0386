import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSearchField } from '@/components/ui/ListSearchField';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { CARD_GAP, SCREEN_GUTTER } from '@/constants/layout';
import { notebookStrings } from '@/constants/strings/notebook';
import { useBottomBarInset } from '@/hooks/useBottomBarInset';
import { searchNotes } from '@/lib/notebook/searchNotes';
import type { Note } from '@/lib/records/note';

import { NoteCard } from './NoteCard';

interface Props {
  notes: Note[];
  onEdit(note: Note): void;
  onOpenMenu(note: Note): void;
}

/** The search field and the notes that match it, newest first. */
export function NoteList({ notes, ...cardProps }: Props) {
  const paddingBottom = useBottomBarInset();
  const listRef = useRef<FlashListRef<Note>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const sortedNotes = useMemo(
    () => [...notes].sort((left, right) => (left.createdAt < right.createdAt ? 1 : -1)),
    [notes]
  );
  const matchingNotes = useMemo(
    () => searchNotes(sortedNotes, deferredQuery),
    [sortedNotes, deferredQuery]
  );

  function changeQuery(nextQuery: string) {
    setQuery(nextQuery);
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <>
      <ListSearchField
        label={notebookStrings.search}
        value={query}
        onChangeText={changeQuery}
        style={styles.search}
      />
      {matchingNotes.length === 0 ? (
        <ScreenScrollView>
          <EmptyState icon="search-outline" {...notebookStrings.noResults}>
            <Button
              variant="secondary"
              label={notebookStrings.clearSearch}
              onPress={() => changeQuery('')}
            />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <FlashList
          ref={listRef}
          data={matchingNotes}
          keyExtractor={(note) => note.id}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          style={styles.list}
          contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
          renderItem={({ item }) => <NoteCard note={item} {...cardProps} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginTop: CARD_GAP, marginHorizontal: SCREEN_GUTTER },
  list: { marginTop: CARD_GAP },
});
