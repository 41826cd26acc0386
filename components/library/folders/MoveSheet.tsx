import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { libraryStrings } from '@/constants/strings/library';
import { useOverlay } from '@/hooks/useOverlay';
import type { Article } from '@/lib/records/article';

import { useSortedFolders } from './useSortedFolders';

interface Props {
  articles: Article[];
  /** Runs after `onClose`. A `folderId` of `null` is Unfiled. */
  onSelectFolder(folderId: string | null): void;
  /** Runs after `onClose`. */
  onCreateFolder(): void;
  onClose(): void;
}

export function MoveSheet({ articles, onSelectFolder, onCreateFolder, onClose }: Props) {
  const overlay = useOverlay(onClose);
  const folders = useSortedFolders();
  const folderIds = new Set<string | null>(folders.map(({ id }) => id));
  const sourceIds = new Set(
    articles.map(({ folderId }) => (folderIds.has(folderId) ? folderId : null))
  );
  const destinations = [{ id: null, name: libraryStrings.scopes.unfiled }, ...folders];

  return (
    <Sheet
      overlay={overlay}
      title={libraryStrings.folders.moveTitle}
      subtitle={
        articles.length === 1 ? articles[0].title : libraryStrings.articleCount(articles.length)
      }
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={libraryStrings.folders.create}
          onPress={() => overlay.closeThen(onCreateFolder)}
        />
      }
    >
      <View role="radiogroup" aria-label={libraryStrings.folders.title}>
        {destinations.map(({ id, name }) => (
          <MenuRow
            key={id ?? 'unfiled'}
            icon={id ? 'folder' : 'file-tray'}
            label={name}
            isSelected={sourceIds.size === 1 && sourceIds.has(id)}
            onPress={() => overlay.closeThen(() => onSelectFolder(id))}
          />
        ))}
      </View>
    </Sheet>
  );
}
