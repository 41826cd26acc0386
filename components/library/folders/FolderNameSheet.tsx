import { NameSheet } from '@/components/ui/NameSheet';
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

  async function saveName(name: string) {
    const result = await (folder ? renameFolder(folder.id, name) : createFolder(name));
    const savedFolder = result.folder;
    if (savedFolder) overlay.closeThen(() => onSaved?.(savedFolder));
    return result.nameError;
  }

  return (
    <NameSheet
      overlay={overlay}
      title={folder ? strings.renameTitle : strings.create}
      field={{ label: strings.nameField, icon: 'folder-outline' }}
      initialName={folder?.name ?? ''}
      submitLabel={submitLabel}
      discardDialog={strings.discardName}
      onSubmit={saveName}
    />
  );
}
