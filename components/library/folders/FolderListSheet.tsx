import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { ICON_SIZE, SPACING } from '@/constants/layout';
import { libraryStrings } from '@/constants/strings/library';
import { useOverlay } from '@/hooks/useOverlay';
import { useTheme } from '@/hooks/useTheme';
import { getFolderScope, type ArticlesByScope } from '@/lib/library/articleScopes';
import type { Folder } from '@/lib/records/folder';

import { useSortedFolders } from './useSortedFolders';

const strings = libraryStrings.folders;

/** Every other callback runs after `onClose`. */
interface Props {
  articlesByScope: ArticlesByScope;
  onOpenFolder(folder: Folder): void;
  onOpenMenu(folder: Folder): void;
  onCreateFolder(): void;
  onClose(): void;
}

export function FolderListSheet(props: Props) {
  const { articlesByScope, onOpenFolder, onOpenMenu, onCreateFolder, onClose } = props;
  const { colors } = useTheme();
  const overlay = useOverlay(onClose);
  const folders = useSortedFolders();
  const countArticles = ({ id }: Folder) => articlesByScope.get(getFolderScope(id))?.length ?? 0;

  return (
    <Sheet
      overlay={overlay}
      title={strings.title}
      footer={
        <Button
          icon="add"
          label={strings.create}
          onPress={() => overlay.closeThen(onCreateFolder)}
        />
      }
    >
      <View>
        {folders.length === 0 && <AppText color={colors.secondaryText}>{strings.none}</AppText>}
        {folders.map((folder) => (
          <View key={folder.id} style={styles.row}>
            <ListRow
              icon="folder"
              title={folder.name}
              subtitle={libraryStrings.articleCount(countArticles(folder))}
              trailing={false}
              onPress={() => overlay.closeThen(() => onOpenFolder(folder))}
              style={styles.folder}
            />
            <IconButton
              icon="ellipsis-horizontal"
              iconSize={ICON_SIZE.md}
              color={colors.secondaryText}
              label={strings.options(folder.name)}
              onPress={() => overlay.closeThen(() => onOpenMenu(folder))}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  folder: { flex: 1, paddingHorizontal: 0 },
});
