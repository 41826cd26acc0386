import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { readerStrings } from '@/constants/strings/reader';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useReaderEvent } from '@/hooks/useReaderEvent';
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
  const stepMatch = (step: 1 | -1) => sendCommand({ type: 'stepMatch', step });

  useReaderEvent(viewStore, 'findResult', setResult);
  useBackHandler(true, onClose);

  useEffect(() => {
    if (loadCount > 0) sendCommand({ type: 'find', query });
  }, [loadCount, query, sendCommand]);

  useEffect(() => () => sendCommand({ type: 'find', query: '' }), [sendCommand]);

  return (
    <>
      <SearchField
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
          query.trim() !== '' && (
            <AppText
              variant="caption"
              aria-live="polite"
              allowFontScaling={false}
              style={styles.count}
            >
              {matchCount > 0 ? strings.position(matchIndex + 1, matchCount) : strings.noMatches}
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
