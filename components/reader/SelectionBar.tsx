import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { MAX_NOTE_TEXT_LENGTH } from '@/constants/limits';
import { commonStrings } from '@/constants/strings/common';
import { notebookStrings } from '@/constants/strings/notebook';
import { summaryStrings } from '@/constants/strings/summary';
import { useSummarizerAvailability } from '@/components/summary/useSummarizerAvailability';
import { useCopyText } from '@/hooks/useCopyText';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { useStores } from '@/hooks/useStores';
import type { PassageAnchor } from '@/lib/records/note';

import { BarButton } from './BarButton';
import type { ReaderSheet } from './ReaderSheets';

interface Props {
  selection: PassageAnchor;
  onOpenSheet(sheet: ReaderSheet): void;
}

export function SelectionBar({ selection, onOpenSheet }: Props) {
  const { articleId, content, viewStore } = useOpenArticle();
  const { clearSelection } = viewStore.getState();
  const { showError } = useStores().toast.getState();
  const canSummarize = useSummarizerAvailability();
  const copyText = useCopyText();
  const { passage } = selection;

  function startNote() {
    // The selection stays, so that the user can shorten it.
    if (passage.length > MAX_NOTE_TEXT_LENGTH)
      return showError(notebookStrings.tooLong(passage.length));
    const { url: sourceUrl, title: sourceTitle } = content.metadata;
    onOpenSheet({
      kind: 'note',
      note: { ...selection, articleId, sourceUrl, sourceTitle, comment: '' },
    });
    clearSelection();
  }

  function startSummary() {
    onOpenSheet({ kind: 'summary', inputText: passage });
    clearSelection();
  }

  function copyPassage() {
    void copyText(passage);
    clearSelection();
  }

  return (
    <View role="toolbar" style={styles.bar}>
      <BarButton icon="create-outline" label={notebookStrings.saveToNotebook} onPress={startNote} />
      {canSummarize && (
        <BarButton
          icon="sparkles-outline"
          label={summaryStrings.summarize}
          onPress={startSummary}
        />
      )}
      <BarButton icon="copy-outline" label={commonStrings.copy} onPress={copyPassage} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
});
