import { useState } from 'react';

import type { LibraryView } from '@/components/library/useLibraryView';
import { BookExportSheet } from '@/components/export/BookExportSheet';
import type { MenuItem } from '@/components/ui/MenuRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { commonStrings } from '@/constants/strings/common';
import { exportStrings } from '@/constants/strings/export';
import { libraryStrings } from '@/constants/strings/library';
import { useStores } from '@/hooks/useStores';
import { getFolderScope } from '@/lib/library/articleScopes';
import type { Folder } from '@/lib/records/folder';

import { FolderListSheet } from './FolderListSheet';
import { FolderNameSheet } from './FolderNameSheet';

const strings = libraryStrings.folders;

type Step =
  | { sheet: 'list' }
  | { sheet: 'menu' | 'export'; folder: Folder }
  | { sheet: 'name'; folder?: Folder };

/** The sheets that list, create, rename and delete folders. One is shown at a time. */
export function useFolderEditor({ articlesByScope, setScope }: LibraryView) {
  const { deleteFolder } = useStores().folderEditor.getState();
  const [currentStep, setStep] = useState<Step | null>(null);
  const openFolderList = () => setStep({ sheet: 'list' });
  const closeStep = () => setStep(null);
  const getArticles = ({ id }: Folder) => articlesByScope.get(getFolderScope(id)) ?? [];

  function getMenuItems(folder: Folder): MenuItem[] {
    const exportItem: MenuItem = {
      icon: 'share',
      label: exportStrings.exportFolder,
      onPress: () => setStep({ sheet: 'export', folder }),
    };
    return [
      ...(getArticles(folder).length > 0 ? [exportItem] : []),
      { icon: 'pencil', label: strings.rename, onPress: () => setStep({ sheet: 'name', folder }) },
      {
        icon: 'trash',
        label: strings.delete,
        isDestructive: true,
        onPress: () => deleteFolder(folder.id),
      },
    ];
  }

  function renderStep(step: Step) {
    switch (step.sheet) {
      case 'list':
        return (
          <FolderListSheet
            articlesByScope={articlesByScope}
            onOpenFolder={({ id }) => setScope(getFolderScope(id))}
            onOpenMenu={(folder) => setStep({ sheet: 'menu', folder })}
            onCreateFolder={() => setStep({ sheet: 'name' })}
            onClose={closeStep}
          />
        );
      case 'menu':
        return (
          <MenuSheet
            title={step.folder.name}
            subtitle={strings.deleteHint}
            items={getMenuItems(step.folder)}
            onClose={closeStep}
          />
        );
      case 'export':
        return (
          <BookExportSheet
            articles={getArticles(step.folder)}
            title={step.folder.name}
            onClose={closeStep}
          />
        );
      case 'name':
        return (
          <FolderNameSheet
            folder={step.folder}
            submitLabel={step.folder ? commonStrings.save : strings.confirmCreate}
            onClose={openFolderList}
          />
        );
    }
  }

  return { openFolderList, overlays: currentStep && renderStep(currentStep) };
}
