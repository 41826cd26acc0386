import { useMemo } from 'react';

import { useAppStore } from '@/hooks/useStores';
import { sortFoldersByName } from '@/lib/library/folderNames';
import type { Folder } from '@/lib/records/folder';

export function useSortedFolders(): Folder[] {
  const folders = useAppStore('folders', (state) => state.records);
  return useMemo(() => sortFoldersByName(folders), [folders]);
}
