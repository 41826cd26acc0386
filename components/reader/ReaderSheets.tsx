import { useArticleActions } from '@/components/library/useArticleActions';
import { NoteSheet } from '@/components/notebook/NoteSheet';
import { SerialSheet } from '@/components/serial/SerialSheet';
import { SummarySheet } from '@/components/summary/SummarySheet';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import type { NoteDraft } from '@/store/notebookStore';

import { ChaptersSheet } from './chapters/ChaptersSheet';
import { ReaderMenu } from './ReaderMenu';
import { ReaderSettingsSheet } from './settings/ReaderSettingsSheet';
import type { ReaderHistory } from './useReaderHistory';

export type ReaderSheet =
  | { kind: 'settings' | 'menu' | 'chapters' | 'serial' }
  | { kind: 'note'; note: NoteDraft }
  | { kind: 'summary'; inputText: string };

interface Props {
  sheet: ReaderSheet | null;
  history: ReaderHistory;
  onSheetChange(sheet: ReaderSheet | null): void;
  onFind(): void;
}

/** Renders the Reader's open sheet, if any. */
export function ReaderSheets({ sheet, history, onSheetChange, onFind }: Props) {
  const { articleId } = useOpenArticle();
  const { getMenuItems, overlays } = useArticleActions({ onDeleted: history.goBack });
  const closeSheet = () => onSheetChange(null);

  return (
    <>
      {sheet?.kind === 'settings' && <ReaderSettingsSheet onClose={closeSheet} />}
      {sheet?.kind === 'menu' && (
        <ReaderMenu
          libraryItems={articleId ? getMenuItems(articleId) : []}
          onFind={onFind}
          onOpenSheet={onSheetChange}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'chapters' && (
        <ChaptersSheet
          onOpenChapter={history.openChapter}
          onSaveChapters={() => onSheetChange({ kind: 'serial' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'serial' && <SerialSheet onClose={closeSheet} />}
      {sheet?.kind === 'note' && <NoteSheet note={sheet.note} onClose={closeSheet} />}
      {sheet?.kind === 'summary' && (
        <SummarySheet inputText={sheet.inputText} onClose={closeSheet} />
      )}
      {overlays}
    </>
  );
}
