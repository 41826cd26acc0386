import type { CoreServices } from '@/lib/services/CoreServices';

import { createArticleDeletionStore } from './articleDeletionStore';
import { createArticleEditorStore } from './articleEditorStore';
import { createArticleSearchStore } from './articleSearchStore';
import { createBackupStore } from './backup/backupStore';
import { createCollections } from './collections';
import { createExportStore } from './export/exportStore';
import { createFavoritesStore } from './favoritesStore';
import { createFolderEditorStore } from './folderEditorStore';
import { createImagesStore } from './imagesStore';
import { createIncognitoStore } from './incognitoStore';
import { createLibraryStore } from './libraryStore';
import { createNavigationStore } from './navigationStore';
import { createNetworkStore } from './networkStore';
import { createNotebookStore } from './notebookStore';
import { createPreferencesStore } from './preferencesStore';
import { createReadingPositionsStore } from './readingPositionsStore';
import { createSearchIndexStore } from './searchIndexStore';
import { createSerialStore } from './serial/serialStore';
import { createShortcutsStore } from './shortcutsStore';
import type { StoreContext } from './StoreContext';
import { createSyncControlStore } from './sync/syncControlStore';
import { createToastStore } from './toastStore';
import { createPlaybackPositionsStore } from './video/playbackPositionsStore';
import { createVisitsStore } from './visitsStore';

export function createStores(services: CoreServices) {
  const toast = createToastStore();
  const sharedStores = {
    ...createCollections(services.documentFiles, toast),
    network: createNetworkStore(services.networkStatus),
    preferences: createPreferencesStore({ ...services, toast }),
    toast,
  };
  const context: StoreContext = { ...services, ...sharedStores };

  const images = createImagesStore(context);
  const library = createLibraryStore(context, images);
  const navigation = createNavigationStore();
  const playbackPositions = createPlaybackPositionsStore(context);
  const readingPositions = createReadingPositionsStore(context);
  const searchIndex = createSearchIndexStore(context);

  return {
    ...sharedStores,
    articleDeletion: createArticleDeletionStore(context, library, readingPositions),
    articleEditor: createArticleEditorStore(context),
    articleSearch: createArticleSearchStore(context, searchIndex),
    exports: createExportStore({ ...context, images, library }),
    backup: createBackupStore(context, library, images),
    favorites: createFavoritesStore(context),
    folderEditor: createFolderEditorStore(context),
    images,
    incognito: createIncognitoStore(context, navigation),
    library,
    navigation,
    notebook: createNotebookStore(context),
    playbackPositions,
    readingPositions,
    searchIndex,
    serial: createSerialStore(context, library),
    shortcuts: createShortcutsStore(),
    sync: createSyncControlStore({ ...context, images, library }),
    visits: createVisitsStore(context, playbackPositions),
  };
}

export type Stores = ReturnType<typeof createStores>;
