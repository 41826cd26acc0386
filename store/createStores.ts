import type { CoreServices } from '@/lib/services/CoreServices';

import { createCollections } from './collections';
import { createImagesStore } from './imagesStore';
import { createLibraryStore } from './libraryStore';
import { createNavigationStore } from './navigationStore';
import { createNetworkStore } from './networkStore';
import { createPreferencesStore } from './preferencesStore';
import { createReadingPositionsStore } from './readingPositionsStore';
import type { StoreContext } from './StoreContext';
import { createToastStore } from './toastStore';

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
  const readingPositions = createReadingPositionsStore(context);

  return {
    ...sharedStores,
    images,
    library,
    navigation: createNavigationStore(),
    readingPositions,
  };
}

export type Stores = ReturnType<typeof createStores>;
