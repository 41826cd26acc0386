import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  type Preferences,
  type ReaderSettings,
} from '@/lib/records/preferences';

import { createPersistedValue, type PersistenceDependencies } from './persistedValue';

interface PreferencesState extends Preferences {
  isLoaded: boolean;
  loadPreferences(): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): Promise<boolean>;
  updateReaderSettings(changes: Partial<ReaderSettings>): Promise<boolean>;
}

export function createPreferencesStore(dependencies: PersistenceDependencies) {
  return createStore<PreferencesState>((set) => {
    const { loadValue, updateValue } = createPersistedValue<Preferences>(dependencies, {
      name: 'preferences',
      parseValue: (value) => v.parse(v.fallback(preferencesSchema, DEFAULT_PREFERENCES), value),
      onChange: (preferences) => set({ ...preferences, isLoaded: true }),
    });

    return {
      ...DEFAULT_PREFERENCES,
      isLoaded: false,
      loadPreferences: loadValue,
      updatePreferences: (changes) => updateValue((current) => ({ ...current, ...changes })),
      updateReaderSettings: (changes) =>
        updateValue((current) => ({ ...current, reader: { ...current.reader, ...changes } })),
    };
  });
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;
