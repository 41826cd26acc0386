import type { ImagesStore } from '@/store/imagesStore';
import type { LibraryStore } from '@/store/libraryStore';
import type { StoreContext } from '@/store/StoreContext';

export interface ExportContext extends StoreContext {
  images: ImagesStore;
  library: LibraryStore;
}
