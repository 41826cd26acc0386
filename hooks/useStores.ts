import { createContext, useContext } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';

import type { Stores } from '@/store/createStores';

export const StoresContext = createContext<Stores | null>(null);

/** Returns every store without subscribing, for use in event handlers. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

type StoreStates = { [Name in keyof Stores]: ExtractState<Stores[Name]> };

/** Subscribes to the part of the named store that `selector` returns. */
export function useAppStore<Name extends keyof Stores, Selection>(
  name: Name,
  selector: (state: StoreStates[Name]) => Selection
): Selection {
  const stores: { [Key in keyof Stores]: StoreApi<StoreStates[Key]> } = useStores();
  return useStore<StoreApi<StoreStates[Name]>, Selection>(stores[name], selector);
}
