import { useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { readerStrings } from '@/constants/strings/reader';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDismissHandler } from '@/hooks/useDismissHandler';
import { useReaderEvent } from '@/hooks/useReaderEvent';
import { useShortcuts } from '@/hooks/useShortcuts';
import type { ArticleViewStore } from '@/store/articleViewStore';

const strings = readerStrings.find;
/** Keeps the pattern that findMatches builds within the engines' limits on regex size. */
const MAX_QUERY_LENGTH = 500;

interface Props {
  viewStore: ArticleViewStore;
  initialQuery: string;
  onClose(): void;
}

export function FindBar({ viewStore, initialQuery, onClose }: Props) {
  const { sendCommand } = viewStore.getState();
  const loadCount = useStore(viewStore, (state) => state.loadCount);
  const [query, setQuery] = useState(initialQuery);
  const [{ matchCount, matchIndex }, setResult] = useState({ matchCount: 0, matchIndex: 0 });
  const inputRef = useRef<TextInput>(null);
  const hasQuery = query.trim() !== '';
  const resultText =
    matchCount > 0 ? strings.position(matchIndex + 1, matchCount) : strings.noMatches;
  const stepMatch = (step: 1 | -1) => sendCommand({ type: 'stepMatch', step });

  useReaderEvent(viewStore, 'findResult', setResult);
  useAnnouncement(hasQuery ? resultText : undefined);
  useShortcuts({ find: () => inputRef.current?.focus() });
  useDismissHandler(true, onClose);

  useEffect(() => {
    if (loadCount > 0) sendCommand({ type: 'find', query });
  }, [loadCount, query, sendCommand]);

  useEffect(() => () => sendCommand({ type: 'find', query: '' }), [sendCommand]);

  return (
    <>
      <SearchField
        ref={inputRef}
        label={strings.title}
        icon={undefined}
        autoFocus={initialQuery === ''}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        submitBehavior="submit"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => stepMatch(1)}
        style={styles.field}
        trailing={
          hasQuery && (
            <AppText variant="caption" allowFontScaling={false} style={styles.count}>
              {resultText}
            </AppText>
          )
        }
      />
      <IconButton
        icon="chevron-up"
        label={strings.previous}
        disabled={matchCount === 0}
        onPress={() => stepMatch(-1)}
      />
      <IconButton
        icon="chevron-down"
        label={strings.next}
        disabled={matchCount === 0}
        onPress={() => stepMatch(1)}
      />
      <TextButton label={commonStrings.done} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, marginLeft: SPACING.sm },
  count: { marginRight: SPACING.sm },
});
