import { useState } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { libraryStrings } from '@/constants/strings/library';
import { useTheme } from '@/hooks/useTheme';
import { READING_FILTERS, type ReadingFilter } from '@/lib/library/readingStatus';

import { useFolderEditor } from './folders/useFolderEditor';
import type { LibraryView } from './useLibraryView';

const FILTER_ICONS: Record<ReadingFilter, IconName> = {
  any: 'library',
  unread: 'ellipse-outline',
  inProgress: 'contrast',
  finished: 'checkmark-circle',
};

interface Props {
  view: LibraryView;
  onStartSelection(): void;
}

export function LibraryHeaderActions({ view, onStartSelection }: Props) {
  const { colors } = useTheme();
  const folderEditor = useFolderEditor(view);
  const [isFilterMenuOpen, setIsFilterMenuOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="folder-outline"
        label={libraryStrings.folders.title}
        onPress={folderEditor.openFolderList}
      />
      {!view.isLibraryEmpty && (
        <>
          <IconButton
            icon={view.readingFilter === 'any' ? 'filter' : 'filter-circle'}
            color={view.readingFilter === 'any' ? undefined : colors.accent}
            label={libraryStrings.filter}
            onPress={() => setIsFilterMenuOpen(true)}
          />
          <IconButton
            icon="checkmark-circle-outline"
            label={libraryStrings.selection.start}
            disabled={view.articles.length === 0}
            onPress={onStartSelection}
          />
        </>
      )}
      {isFilterMenuOpen && (
        <MenuSheet
          title={libraryStrings.filterHeading}
          items={READING_FILTERS.map((filter) => ({
            icon: FILTER_ICONS[filter],
            label: libraryStrings.readingFilters[filter],
            isSelected: filter === view.readingFilter,
            onPress: () => view.setReadingFilter(filter),
          }))}
          onClose={() => setIsFilterMenuOpen(false)}
        />
      )}
      {folderEditor.overlays}
    </>
  );
}
