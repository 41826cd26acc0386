import { router } from 'expo-router';
import { useState } from 'react';

import { NotebookExportButton } from '@/components/export/NotebookExportButton';
import { Button } from '@/components/ui/Button';
import { CollectionGate } from '@/components/ui/CollectionGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { commonStrings } from '@/constants/strings/common';
import { notebookStrings } from '@/constants/strings/notebook';
import { useCopyText } from '@/hooks/useCopyText';
import { useAppStore, useStores } from '@/hooks/useStores';
import type { Note } from '@/lib/records/note';

import { NoteList } from './NoteList';
import { NoteSheet } from './NoteSheet';

export function NotebookScreen() {
  const notes = useAppStore('notes', (state) => state.records);
  const { deleteNote } = useStores().notebook.getState();
  const copyText = useCopyText();
  const [editedNote, setEditedNote] = useState<Note | null>(null);
  const [menuNote, setMenuNote] = useState<Note | null>(null);

  return (
    <Screen
      title={commonStrings.tabs.notebook}
      actions={notes.length > 0 && <NotebookExportButton noteCount={notes.length} />}
    >
      <CollectionGate collection="notes" loadingMessage={notebookStrings.loading}>
        {notes.length === 0 ? (
          <ScreenScrollView isCentered>
            <EmptyState icon="create-outline" {...notebookStrings.empty}>
              <Button
                label={notebookStrings.openLibrary}
                onPress={() => router.navigate('/library')}
              />
            </EmptyState>
          </ScreenScrollView>
        ) : (
          <NoteList notes={notes} onEdit={setEditedNote} onOpenMenu={setMenuNote} />
        )}
      </CollectionGate>

      {editedNote && <NoteSheet note={editedNote} onClose={() => setEditedNote(null)} />}
      {menuNote && (
        <MenuSheet
          title={notebookStrings.note}
          subtitle={menuNote.passage}
          onClose={() => setMenuNote(null)}
          items={[
            { icon: 'create', label: commonStrings.edit, onPress: () => setEditedNote(menuNote) },
            {
              icon: 'copy',
              label: notebookStrings.copyWithCitation,
              onPress: () => copyText(notebookStrings.citation(menuNote)),
            },
            {
              icon: 'trash',
              label: commonStrings.delete,
              isDestructive: true,
              onPress: () => deleteNote(menuNote),
            },
          ]}
        />
      )}
    </Screen>
  );
}
