import type { CoreServices } from '@/lib/services/CoreServices';

import type { Collections } from './collections';
import type { NetworkStore } from './networkStore';
import type { PreferencesStore } from './preferencesStore';
import type { ToastStore } from './toastStore';

/** What a feature store is created from: the services and the stores that all features share. */
export interface StoreContext extends CoreServices, Collections {
  network: NetworkStore;
  preferences: PreferencesStore;
  toast: ToastStore;
}
