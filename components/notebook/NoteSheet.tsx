import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HueProvider } from '@/components/ui/HueProvider';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { MAX_NOTE_TEXT_LENGTH } from '@/constants/limits';
import { commonStrings } from '@/constants/strings/common';
import { notebookStrings } from '@/constants/strings/notebook';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useOverlay } from '@/hooks/useOverlay';
import { useStores } from '@/hooks/useStores';
import type { NoteDraft } from '@/store/notebookStore';

import { PassageQuote } from './PassageQuote';

/** Leaves room for the comment field above the keyboard. A tap shows the whole passage. */
const COLLAPSED_LINE_COUNT = 4;

interface Props {
  note: NoteDraft;
  onClose(): void;
}

/** Saves a new note, or edits the comment of an existing one. */
export function NoteSheet({ note, onClose }: Props) {
  const overlay = useOverlay(onClose);
  const { saveNote, deleteNote } = useStores().notebook.getState();
  const [comment, setComment] = useState(note.comment);
  const [isPassageExpanded, setIsPassageExpanded] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const trimmedComment = comment.trim();
  const isTooLong = trimmedComment.length > MAX_NOTE_TEXT_LENGTH;
  const isExisting = 'id' in note;

  const [saveAndClose, isSaving] = useExclusiveAction(async () => {
    if (await saveNote({ ...note, comment: trimmedComment })) overlay.close();
  });

  function requestClose() {
    if (trimmedComment === note.comment.trim()) overlay.close();
    else setIsConfirmingDiscard(true);
  }

  const footer = isConfirmingDiscard ? (
    <>
      <AppText variant="label" role="alert" isCentered>
        {notebookStrings.discardQuestion}
      </AppText>
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="secondary"
          label={notebookStrings.keepEditing}
          onPress={() => setIsConfirmingDiscard(false)}
          style={styles.button}
        />
        <Button
          isCompact
          variant="destructive"
          label={commonStrings.discard}
          onPress={overlay.close}
          style={styles.button}
        />
      </View>
    </>
  ) : (
    <Button
      label={commonStrings.save}
      disabled={isTooLong}
      isBusy={isSaving}
      onPress={saveAndClose}
    />
  );

  return (
    <HueProvider hue="notebook">
      <Sheet
        overlay={overlay}
        title={isExisting ? notebookStrings.note : notebookStrings.saveToNotebook}
        subtitle={note.sourceTitle}
        action={
          isExisting
            ? {
                label: commonStrings.delete,
                isDestructive: true,
                onPress: () => overlay.closeThen(() => deleteNote(note)),
              }
            : undefined
        }
        onRequestClose={requestClose}
        footer={footer}
      >
        <Touchable
          aria-expanded={isPassageExpanded}
          onPress={() => setIsPassageExpanded(!isPassageExpanded)}
          style={styles.passage}
        >
          <PassageQuote
            passage={note.passage}
            numberOfLines={isPassageExpanded ? undefined : COLLAPSED_LINE_COUNT}
          />
        </Touchable>
        <TextField
          multiline
          label={notebookStrings.comment}
          placeholder={notebookStrings.commentPlaceholder}
          value={comment}
          onChangeText={setComment}
          onFocus={() => setIsConfirmingDiscard(false)}
          error={isTooLong ? notebookStrings.tooLong(trimmedComment.length) : undefined}
        />
      </Sheet>
    </HueProvider>
  );
}

const styles = StyleSheet.create({
  passage: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
