import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { commonStrings } from '@/constants/strings/common';
import { libraryStrings } from '@/constants/strings/library';
import { useOverlay } from '@/hooks/useOverlay';
import { useStores } from '@/hooks/useStores';
import type { Folder } from '@/lib/records/folder';

const strings = libraryStrings.folders;

interface Props {
  /** The folder to rename. Without it, a folder is created. */
  folder?: Folder;
  submitLabel: string;
  /** Runs after `onClose`. */
  onSaved?(folder: Folder): void;
  onClose(): void;
}

export function FolderNameSheet({ folder, submitLabel, onSaved, onClose }: Props) {
  const { createFolder, renameFolder } = useStores().folderEditor.getState();
  const overlay = useOverlay(onClose);
  const [name, setName] = useState(folder?.name ?? '');
  const [nameError, setNameError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasUnsavedName = name.trim() !== '' && name !== folder?.name;

  async function submitName() {
    if (isSaving) return;
    setIsSaving(true);
    const result = await (folder ? renameFolder(folder.id, name) : createFolder(name));
    const savedFolder = result.folder;
    if (savedFolder) return overlay.closeThen(() => onSaved?.(savedFolder));
    setNameError(result.nameError);
    setIsSaving(false);
  }

  return (
    <Sheet
      overlay={overlay}
      title={folder ? strings.renameTitle : strings.create}
      onRequestClose={hasUnsavedName ? () => setIsConfirmingDiscard(true) : overlay.close}
    >
      <TextField
        autoFocus
        label={strings.nameField}
        icon="folder-outline"
        enterKeyHint="done"
        submitBehavior="submit"
        value={name}
        error={nameError}
        onChangeText={(text) => {
          setName(text);
          setNameError(undefined);
        }}
        onSubmitEditing={submitName}
      />
      <Button label={submitLabel} onPress={submitName} />
      {isConfirmingDiscard && (
        <ConfirmDialog
          {...strings.discardName}
          icon="folder-outline"
          confirmLabel={commonStrings.discard}
          isDestructive
          onConfirm={overlay.close}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
